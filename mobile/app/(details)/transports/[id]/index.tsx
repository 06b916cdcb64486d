export { TransportScreen as default } from '@/features/transports/detail/transport-screen';
