export { StagesScreen as default } from '@/features/pipeline/stages-screen';
