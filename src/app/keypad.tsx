export { KeypadScreen as default } from '@/components/tours/keypad-screen';
