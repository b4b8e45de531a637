export { UnlockedWorksScreen as default } from '@/components/artworks/unlocked-works-screen';
