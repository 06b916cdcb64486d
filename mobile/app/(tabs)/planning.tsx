export { PlanningScreen as default } from '@/features/planning/planning-screen';
