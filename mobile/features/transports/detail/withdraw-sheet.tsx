import type { Handover } from '@yardline/domain/handover';
import { withdrawalInput } from '@yardline/domain/transport-input';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { text } from '@/constants/theme';
import { toast } from '@/store/toast';
import { TransportSummary, type ActionSheetProps } from '../actions/transport-summary';
import { useWithdrawMutation } from './api';

export function WithdrawSheet({
  transport,
  record,
  onClose,
}: ActionSheetProps & { record: Handover }): ReactNode {
  const [withdraw] = useWithdrawMutation();
  const form = useSchemaForm(withdrawalInput, { reason: '' });

  async function save({ reason }: { reason: string }): Promise<void> {
    await withdraw({ id: record.id, reason }).unwrap();
    toast.success(`The proof of ${record.kind} is withdrawn`);
    onClose();
  }

  return (
    <FormSheet
      danger
      title={`Withdraw this proof of ${record.kind}?`}
      submitLabel="Withdraw"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TransportSummary transport={transport} />
      <Text style={text.body}>
        It stays on the timeline, and counts for nothing. This cannot be taken back. The transport keeps its
        status: to change that, undo its last step.
      </Text>
      <TextField multiline control={form.control} name="reason" label="Reason" maxLength={2000} />
    </FormSheet>
  );
}
