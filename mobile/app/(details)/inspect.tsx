export { InspectScreen as default } from '@/features/inspections/inspect-screen';
