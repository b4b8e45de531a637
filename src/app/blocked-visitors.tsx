export { BlockedVisitorsScreen as default } from '@/components/comments/blocked-visitors-screen';
