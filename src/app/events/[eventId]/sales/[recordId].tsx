export { EditSaleScreen as default } from '@/components/showtime/sales/edit-sale-screen';
