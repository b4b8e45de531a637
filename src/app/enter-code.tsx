export { CodeEntryScreen as default } from '@/components/scanner/code-entry-screen';
