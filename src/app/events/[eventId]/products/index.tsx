export { ProductsScreen as default } from '@/components/showtime/products/products-screen';
