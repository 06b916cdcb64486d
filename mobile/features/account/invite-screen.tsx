import type { InviteSummary } from '@yardline/domain/account';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Spinner } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/store';
import { toast } from '@/store/toast';
import { AcceptInviteForm } from './accept-invite-form';
import { accountApi } from './api';
import { AuthFrame } from './auth-frame';
import { SignInForm } from './sign-in-form';
import { useInvite } from './use-invite';

function wordsFor({ kind, email, org_name }: InviteSummary): { title: string; lead: string } {
  switch (kind) {
    case 'setup':
      return { title: 'Set up Yardline', lead: 'Name your organisation and create its first admin.' };
    case 'user':
      return { title: `Join ${org_name}`, lead: `You will sign in as ${email}.` };
    case 'reset':
      return { title: 'Choose a new password', lead: `For ${email}.` };
    case 'connection':
      return { title: `Work with ${org_name}`, lead: `This invite is for ${email}.` };
  }
}

function AcceptConnection({ token, invite }: { token: string; invite: InviteSummary }): ReactNode {
  const [acceptConnection] = accountApi.useAcceptConnectionMutation();
  const [accept, busy] = useAction(async () => {
    await acceptConnection(token).unwrap();
    toast.success(`Connected with ${invite.org_name}`);
    router.replace('/');
  });
  return <Button needsConnection label="Accept invite" busy={busy} onPress={accept} />;
}

function Invite({ token, invite }: { token: string; invite: InviteSummary }): ReactNode {
  const signedInAs = useAppSelector(selectProfile)?.email;
  const isInvitee = signedInAs === invite.email;
  const needsOwnAccount = invite.kind === 'connection' && invite.has_account;
  return (
    <AuthFrame {...wordsFor(invite)}>
      {signedInAs && !isInvitee && <Notice message={`Going on signs ${signedInAs} out on this device.`} />}
      {!needsOwnAccount && <AcceptInviteForm token={token} kind={invite.kind} />}
      {needsOwnAccount &&
        (isInvitee ? (
          <AcceptConnection token={token} invite={invite} />
        ) : (
          <SignInForm email={invite.email ?? ''} />
        ))}
    </AuthFrame>
  );
}

/** Opens invite and password links. The token is in the URL's fragment, which no server log records. */
export function InviteScreen(): ReactNode {
  const fragment = useLocalSearchParams<{ '#': string }>()['#'];
  const token = new URLSearchParams(fragment).get('token') ?? '';
  const { invite, error, retry } = useInvite(token);

  if (invite) return <Invite token={token} invite={invite} />;
  if (token && !error) return <Spinner />;
  const failure = token ? failureOf(error) : undefined;
  const mayWorkLater = failure && (failure.status === null || failure.status >= 429);
  return (
    <AuthFrame title={mayWorkLater ? 'The link could not be checked' : 'This link does not work'}>
      <Notice
        tone="danger"
        message={failure?.message ?? 'The link is incomplete. Copy all of it, or ask for a new one.'}
      />
      {mayWorkLater ? (
        <Button label="Try again" onPress={retry} />
      ) : (
        <Button label="Go to Yardline" onPress={() => router.replace('/')} />
      )}
    </AuthFrame>
  );
}
