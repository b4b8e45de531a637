export { ChangeNameScreen as default } from '@/components/account/change-name-screen';
