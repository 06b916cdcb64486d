export { EditVehicleScreen as default } from '@/features/fleet/edit-vehicle-screen';
