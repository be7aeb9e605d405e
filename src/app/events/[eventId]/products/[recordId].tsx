export { EditProductScreen as default } from '@/components/showtime/products/product-form-screen';
