export { ProblemScreen as default } from '@/features/transports/handover/problem-screen';
