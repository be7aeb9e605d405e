export { TravelScreen as default } from '@/components/travel/timeline/travel-screen';
