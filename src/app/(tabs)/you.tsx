export { YouScreen as default } from '@/components/you/you-screen';
