export { VehicleScreen as default } from '@/features/fleet/vehicle-screen';
