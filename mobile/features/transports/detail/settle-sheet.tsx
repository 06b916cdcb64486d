import { SETTLEMENT_LABELS, SETTLEMENTS, type DamageReport } from '@yardline/domain/transport-handovers';
import { settlementInput, type SettlementInput } from '@yardline/domain/transport-input';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { choicesOf } from '@/components/choice';
import { confirm, withConfirmation } from '@/components/dialog';
import { OptionsField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { startRepairOrder } from '@/features/condition/repair-order';
import { damageWithNote } from '@/features/condition/wording';
import { toast } from '@/store/toast';
import { TransportSummary, type ActionSheetProps } from '../actions/transport-summary';
import { useSettleMutation } from './api';

const settlementFields = settlementInput.extend({ outcome: z.enum(SETTLEMENTS, 'Choose an outcome') });

/** Settles the reports that the user had before them, and no other. */
export function SettleSheet({
  transport,
  reports,
  onClose,
}: ActionSheetProps & { reports: DamageReport[] }): ReactNode {
  const { id, number, vehicle_id, carrier_name } = transport;
  const [settle] = useSettleMutation();
  const damages = reports.flatMap((report) => report.damages);
  const formerCarrier = reports.find((report) => report.carrier_name !== carrier_name)?.carrier_name;
  const earlier = reports.findLast(({ outcome }) => outcome);
  const form = useSchemaForm(settlementFields, {
    outcome: earlier?.outcome ?? undefined,
    note: earlier?.note ?? '',
    report_ids: reports.map((report) => report.id),
  });

  async function offerRepairOrder(): Promise<void> {
    const message = damages.map(damageWithNote).join('\n');
    if (
      await confirm({
        title: 'Order the repair?',
        message,
        confirmLabel: 'New order',
        cancelLabel: 'Not now',
      })
    )
      startRepairOrder(vehicle_id, damages);
  }

  async function save(input: SettlementInput): Promise<void> {
    await withConfirmation((confirmed) => settle({ id, ...input, confirm: confirmed }).unwrap(), 'Change it');
    onClose();
    toast.success(`${number} settled: ${SETTLEMENT_LABELS[input.outcome]}`);
    if (!earlier) void offerRepairOrder();
  }

  return (
    <FormSheet title="Settle the damage" submitLabel="Settle" form={form} onSubmit={save} onClose={onClose}>
      <TransportSummary transport={transport} />
      {formerCarrier && <Notice message={`${formerCarrier} had the car when this appeared.`} />}
      {damages.map((damage, index) => (
        <Notice key={index} message={damageWithNote(damage)} />
      ))}
      <OptionsField
        control={form.control}
        name="outcome"
        label="Outcome"
        choices={choicesOf(SETTLEMENT_LABELS)}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Note (optional)"
        hint={carrier_name && !formerCarrier ? `${carrier_name} can read this.` : undefined}
        maxLength={2000}
      />
    </FormSheet>
  );
}
