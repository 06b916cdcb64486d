export { EditTripScreen as default } from '@/features/transports/booking/edit-screen';
