export { ArrivalScreen as default } from '@/features/inspections/arrival/arrival-screen';
