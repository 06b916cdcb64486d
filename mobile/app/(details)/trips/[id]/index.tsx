export { TripScreen as default } from '@/features/transports/trip/trip-screen';
