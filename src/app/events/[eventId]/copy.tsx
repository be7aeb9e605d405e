export { CopyScreen as default } from '@/components/events/copy/copy-screen';
