export { EditTransportScreen as default } from '@/features/transports/booking/edit-screen';
