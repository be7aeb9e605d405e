export { ErrorScreen as ErrorBoundary } from '@/components/shared/root/error-screen';
export { RootLayout as default } from '@/components/shared/root/root-layout';
