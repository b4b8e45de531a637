export { SetPasswordScreen as default } from '@/components/account/set-password-screen';
