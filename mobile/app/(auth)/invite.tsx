export { InviteScreen as default } from '@/features/account/invite-screen';
