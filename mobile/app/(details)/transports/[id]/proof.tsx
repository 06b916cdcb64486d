export { ProofScreen as default } from '@/features/transports/proof-screen';
