export { AddVehicleScreen as default } from '@/features/fleet/add-vehicle-screen';
