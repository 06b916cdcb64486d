export { InspectionScreen as default } from '@/features/inspections/inspection-screen';
