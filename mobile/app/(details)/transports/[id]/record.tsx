export { RecordScreen as default } from '@/features/transports/detail/record-screen';
