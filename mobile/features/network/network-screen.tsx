import {
  connectionInput,
  PARTNER_TYPES,
  type Connection,
  type ConnectionInput,
  type ConnectionStatus,
  type PartnerType,
} from '@yardline/domain/organisation';
import { useState, type ReactNode } from 'react';
import { confirm } from '@/components/dialog';
import { DirectoryAction, DirectoryCard, DirectoryScreen } from '@/components/directory-screen';
import { OptionsField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { PagedList } from '@/components/paged-list';
import { Pill, PillRow } from '@/components/pill';
import { EmptyState } from '@/components/states';
import { Tag } from '@/components/tag';
import type { Tone } from '@/constants/theme';
import { LinkSheet, type LinkToSend } from '@/features/account/link-sheet';
import { EMAIL_INPUT } from '@/features/account/sign-in-form';
import { inWords } from '@/format/words';
import { useMay, useProfile } from '@/store/hooks';
import { useConnectionsInfiniteQuery, useInvitePartnerMutation, useRevokeConnectionMutation } from './api';

const TYPES = PARTNER_TYPES.map((value) => ({ value, label: inWords(value) }));
const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  invited: 'warning',
  active: 'success',
  revoked: 'neutral',
};

interface Inviting {
  onInvite: (partner: ConnectionInput) => Promise<void>;
}

function InviteSheet({
  type,
  onInvite,
  onClose,
}: Inviting & { type?: PartnerType; onClose: () => void }): ReactNode {
  const form = useSchemaForm(connectionInput, { name: '', email: '', type });
  return (
    <FormSheet
      title="Invite an organisation"
      submitLabel="Create invite"
      form={form}
      onSubmit={onInvite}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Organisation" />
      <TextField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT} />
      <OptionsField
        control={form.control}
        name="type"
        label="Type"
        choices={TYPES}
        hint="A carrier is a supplier or a contractor."
      />
    </FormSheet>
  );
}

function ConnectionCard({
  connection: { id, name, email, type, status },
  onInvite,
}: Inviting & { connection: Connection }): ReactNode {
  const [revokeConnection] = useRevokeConnectionMutation();

  async function revoke(): Promise<void> {
    const message =
      status === 'active'
        ? 'They lose access at once, and their open transports will need another carrier.'
        : 'Their link stops working.';
    if (await confirm({ title: `Revoke ${name}?`, message, confirmLabel: 'Revoke', danger: true }))
      await revokeConnection(id).unwrap();
  }

  return (
    <DirectoryCard
      name={name}
      tag={<Tag label={inWords(status)} tone={STATUS_TONES[status]} />}
      lines={[type === 'owner' ? 'Fleet owner' : `${inWords(type)} · ${email}`]}
      actions={
        useMay('administer') &&
        type !== 'owner' && (
          <>
            {status !== 'active' && (
              <DirectoryAction
                label="Invite again"
                of={name}
                onPress={() => onInvite({ name, email, type })}
              />
            )}
            {status !== 'revoked' && <DirectoryAction danger label="Revoke" of={name} onPress={revoke} />}
          </>
        )
      }
    />
  );
}

export function NetworkScreen(): ReactNode {
  const { role, organisation } = useProfile();
  const isAdmin = useMay('administer');
  const [q, setQ] = useState('');
  const [type, setType] = useState<PartnerType>();
  const [sheet, setSheet] = useState<{ invite?: true; link?: LinkToSend }>({});
  const connections = useConnectionsInfiniteQuery({ q, type, current: true });
  const [invitePartner] = useInvitePartnerMutation();
  const close = (): void => setSheet({});

  async function invite(partner: ConnectionInput): Promise<void> {
    const { url } = await invitePartner(partner).unwrap();
    setSheet({ link: { url, email: partner.email, subject: `Work with ${organisation.name} on Yardline` } });
  }

  const types = (
    <PillRow>
      <Pill label="All" selected={!type} onPress={() => setType(undefined)} />
      {TYPES.map(({ value, label }) => (
        <Pill key={value} label={`${label}s`} selected={value === type} onPress={() => setType(value)} />
      ))}
    </PillRow>
  );
  return (
    <DirectoryScreen
      title="Network"
      searchHint="Name or e-mail"
      onSearch={setQ}
      filters={role !== 'external' && types}
      add={
        isAdmin ? { label: 'Invite an organisation', onPress: () => setSheet({ invite: true }) } : undefined
      }
    >
      <PagedList
        query={connections}
        renderItem={(connection) => <ConnectionCard connection={connection} onInvite={invite} />}
        empty={
          <EmptyState
            icon="git-network-outline"
            title={q ? 'No organisation matches' : `No ${type ?? 'partner'}s yet`}
            message={isAdmin ? 'Invite your carriers, suppliers and customers with the + button.' : undefined}
          />
        }
      />
      {sheet.invite && <InviteSheet type={type} onInvite={invite} onClose={close} />}
      {sheet.link && <LinkSheet link={sheet.link} onClose={close} />}
    </DirectoryScreen>
  );
}
