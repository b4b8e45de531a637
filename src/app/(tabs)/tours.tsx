export { ToursScreen as default } from '@/components/tours/tours-screen';
