export { StopScreen as default } from '@/features/transports/stop/stop-screen';
