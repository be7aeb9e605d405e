export { EditBundleScreen as default } from '@/components/showtime/bundles/bundle-form-screen';
