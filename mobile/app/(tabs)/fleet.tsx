export { FleetScreen as default } from '@/features/fleet/fleet-screen';
