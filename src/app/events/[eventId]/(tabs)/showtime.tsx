export { ShowtimeScreen as default } from '@/components/showtime/showtime-screen';
