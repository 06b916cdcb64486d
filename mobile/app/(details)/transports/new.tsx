export { BookingScreen as default } from '@/features/transports/booking/booking-screen';
