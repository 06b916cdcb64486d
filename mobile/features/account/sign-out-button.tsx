import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { confirm } from '@/components/dialog';
import { useUnsentCount } from '@/features/outbox/hooks';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/store/hooks';
import { signOut } from './session';

export function SignOutButton(): ReactNode {
  const unsent = useUnsentCount();
  const online = useOnline();
  const warnings = [
    unsent > 0 &&
      `${plural(unsent, 'item')} on this device ${unsent === 1 ? 'has' : 'have'} not reached the server. Nothing is lost, but sending stops until you sign in here again.`,
    !online && 'You are offline, and signing in again needs a connection.',
  ].filter(Boolean);

  const [leave, busy] = useAction(async () => {
    const question = {
      title: 'Sign out?',
      message: warnings.join('\n\n'),
      confirmLabel: 'Sign out anyway',
      danger: true,
    };
    if (warnings.length === 0 || (await confirm(question))) await signOut();
  });
  return (
    <Button danger variant="outlined" icon="log-out-outline" label="Sign out" busy={busy} onPress={leave} />
  );
}
