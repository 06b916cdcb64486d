import { LIMITS } from '@yardline/domain/limits';
import { shareInput, type Share, type ShareableType } from '@yardline/domain/share';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { choicesByName } from '@/components/choice';
import { SelectField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { Loaded } from '@/components/loaded';
import { WriteButton } from '@/components/record-buttons';
import { ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { usePartners } from '@/features/directory/api';
import { useTimeFormat } from '@/hooks/use-time-format';
import { itemsOf } from '@/store/api';
import { useAddShareMutation, useDeleteOrderRecordMutation, useSharesInfiniteQuery } from './api';

const BLOCKED_WORDS: Record<NonNullable<Share['blocked_by']>, string> = {
  connection_revoked: 'Not working: they are no longer connected',
  customer_changed: 'Not working: the vehicle is no longer theirs',
};

interface SharingProps {
  type: ShareableType;
  id: string;
  /** An invoice's recipient, who can read it whatever is shared. */
  recipientId?: string;
}

function ShareSheet({
  type,
  id,
  taken,
  onClose,
}: SharingProps & { taken: unknown[]; onClose: () => void }): ReactNode {
  const form = useSchemaForm(shareInput, { target_type: type, target_id: id, org_id: '' });
  const [addShare] = useAddShareMutation();
  // Quotes and invoices are shared only with customers: another supplier must not see the prices.
  const partners = usePartners().filter(
    (partner) => !taken.includes(partner.id) && (type === 'order' || partner.type === 'customer'),
  );
  return (
    <FormSheet
      title={`Share this ${type}`}
      submitLabel="Share"
      form={form}
      onClose={onClose}
      onSubmit={(values) => addShare(values).unwrap().then(onClose)}
    >
      <SelectField
        control={form.control}
        name="org_id"
        label="Organisation"
        hint={
          partners.length
            ? `They can read this ${type} and nothing else. A customer can only while the vehicle is theirs.`
            : 'Nobody is left to share it with. Invite an organisation under More, Network.'
        }
        choices={choicesByName(partners)}
      />
    </FormSheet>
  );
}

export function Sharing({ type, id, recipientId }: SharingProps): ReactNode {
  const query = useSharesInfiniteQuery({ target_type: type, target_id: id, limit: LIMITS.pageItems });
  const [deleteRecord] = useDeleteOrderRecordMutation();
  const [choosing, setChoosing] = useState(false);
  const format = useTimeFormat();
  const shares = itemsOf(query.currentData).filter(({ org_id }) => org_id !== recipientId);
  const rows = shares.map((share) => (
    <ListRow
      key={share.id}
      title={share.org_name}
      subtitle={share.blocked_by ? BLOCKED_WORDS[share.blocked_by] : `Since ${format.date(share.created_at)}`}
    >
      <WriteButton
        variant="plain"
        size="small"
        label="Unshare"
        accessibilityLabel={`Unshare with ${share.org_name}`}
        write={() => deleteRecord({ type: 'share', id: share.id }).unwrap()}
      />
    </ListRow>
  ));
  return (
    <Section title="Shared with" action={{ label: 'Share', onPress: () => setChoosing(true) }}>
      <Loaded query={query}>
        {() => (rows.length ? <Rows>{rows}</Rows> : <Text style={text.muted}>Nobody else.</Text>)}
      </Loaded>
      {choosing && (
        <ShareSheet
          type={type}
          id={id}
          taken={[recipientId, ...shares.map(({ org_id }) => org_id)]}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
