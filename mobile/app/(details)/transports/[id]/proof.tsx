export { ProofScreen as default } from '@/features/transports/handover/proof-screen';
