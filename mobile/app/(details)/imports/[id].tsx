export { ImportScreen as default } from '@/features/data/import-screen';
