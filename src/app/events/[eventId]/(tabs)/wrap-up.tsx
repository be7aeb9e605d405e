export { WrapUpScreen as default } from '@/components/wrap-up/results/wrap-up-screen';
