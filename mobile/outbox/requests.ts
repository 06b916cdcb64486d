import { apiErrorSchema } from '@yardline/domain/api-error';
import { receiptSchema, type Receipt } from '@yardline/domain/handover';
import { photoReceiptSchema } from '@yardline/domain/photo';
import { transportDetailSchema, type TransportDetail } from '@yardline/domain/transport';
import { receiptOnlySchema, type JobReceipt } from '@yardline/domain/transport-handovers';
import { handoverReceiptsSchema, inspectionReceiptsSchema } from '@yardline/domain/trip-input';
import { isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import type { QueueItem } from './entry';
import type { OutboxPorts } from './ports';
import { itemsOf, type Outcome, type Step } from './steps';
import { sendWalkIn, walkInOf } from './walk-in';

/** An upload has no time limit. It is aborted only after this long without progress. */
const STALLED_MS = 120_000;

const TEMPORARY_STATUSES = [401, 408, 429];

/** One car may make the server fail, and a proxy may find a batch too large. */
const SPLITTING_STATUSES = [413, 500];

const NO_ANSWER: Outcome = { result: 'postponed', reason: 'No connection to the server.' };
const NOT_OUR_SERVER: Outcome = {
  result: 'postponed',
  reason: 'Something other than the server answered. This network may need a sign-in.',
};
const NO_ACCESS: Outcome = {
  result: 'refused',
  reason: 'You no longer have access to this vehicle or transport. Ask an admin, then retry.',
};
const FILE_GONE: Outcome = { result: 'refused', reason: 'A photo is no longer on this device.' };
const NO_STEP = 'It is stored, and it has not changed the transport.';

function outcomeOfError(error: unknown): Outcome {
  if (!isAxiosError(error) || !error.response) return NO_ANSWER;
  const { status, data } = error.response;
  const apiError = apiErrorSchema.safeParse(data).data;
  if (status >= 500 || TEMPORARY_STATUSES.includes(status)) {
    return { result: 'postponed', reason: apiError?.message ?? 'The server is not available.' };
  }
  if (!apiError) return NOT_OUR_SERVER;
  if (apiError.code === 'not_found') return NO_ACCESS;
  return { result: 'refused', reason: Object.values(apiError.fields ?? {})[0] ?? apiError.message };
}

function outcomeOfBatchError(error: unknown): Outcome {
  const outcome = outcomeOfError(error);
  const isSplitting = isAxiosError(error) && SPLITTING_STATUSES.includes(error.response?.status ?? 0);
  return isSplitting || outcome.result === 'refused' ? { result: 'split' } : outcome;
}

const TRANSPORT_CALLS = { step: 'proofs', problem: 'problems', left_behind: 'decline' } as const;

function outcomeOfReceipt(id: string, receipt?: Receipt | JobReceipt, transport?: TransportDetail): Outcome {
  if (receipt?.id !== id) return NOT_OUR_SERVER;
  const tookNoStep = 'standing' in receipt && receipt.standing !== 'counts';
  const remark = tookNoStep ? (receipt.reason ?? NO_STEP) : undefined;
  return { result: 'stored', missingPhotoIds: receipt.missing_photo_ids, remark, transport };
}

async function sendRecord(
  { http }: OutboxPorts,
  item: QueueItem,
  config: AxiosRequestConfig,
): Promise<Outcome> {
  const { id, record, transport_id } = item;
  if (!record) return { result: 'stored' };
  const ofWalkIn = walkInOf(item);
  if (ofWalkIn) {
    const walkIn = await sendWalkIn(http, item.vehicle, ofWalkIn, config);
    return walkIn ? { result: 'stored', walkIn } : NOT_OUR_SERVER;
  }
  if (record.type === 'inspection') {
    const receipt = receiptSchema.safeParse((await http.post('/inspections', record.body, config)).data).data;
    return outcomeOfReceipt(id, receipt);
  }
  const url = `/transports/${transport_id}/${TRANSPORT_CALLS[record.type]}`;
  const { data } = await http.post<unknown>(url, record.body, config);
  const receipt = receiptOnlySchema.safeParse(data).data?.receipt;
  return outcomeOfReceipt(id, receipt, transportDetailSchema.safeParse(data).data);
}

async function sendBatch(
  { http }: OutboxPorts,
  batch: QueueItem[],
  config: AxiosRequestConfig,
): Promise<Outcome[]> {
  if (batch[0]?.record?.type === 'inspection') {
    const inspections = batch.map(({ record }) => record?.body);
    const { data } = await http.post<unknown>('/inspections/batch', { inspections }, config);
    const receipts = inspectionReceiptsSchema.safeParse(data).data?.receipts;
    return batch.map(({ id }, index) => outcomeOfReceipt(id, receipts?.[index]));
  }
  const handovers = batch.map(({ record, transport_id }) => ({ ...record?.body, transport_id }));
  const { data } = await http.post<unknown>('/transports/proofs', { handovers }, config);
  const answer = handoverReceiptsSchema.safeParse(data).data;
  return batch.map(({ id, transport_id }, index) =>
    outcomeOfReceipt(
      id,
      answer?.receipts[index],
      answer?.transports.find((each) => each.id === transport_id),
    ),
  );
}

async function sendPhoto(
  { http, files }: OutboxPorts,
  item: QueueItem,
  photo: QueueItem['photos'][number],
  config: AxiosRequestConfig,
): Promise<Outcome> {
  const file = await files.uploadPart(photo.id);
  if (!file) return FILE_GONE;

  const form = new FormData();
  form.append('id', photo.id);
  if (item.transport_id) form.append('transport_id', item.transport_id);
  else form.append('inspection_id', item.id);
  form.append('taken_at', photo.taken_at);
  form.append('file', file as Blob);

  const answer = await http.post(`/vehicles/${item.vehicle.id}/photos`, form, {
    ...config,
    // Without it axios labels React Native's form as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return photoReceiptSchema.safeParse(answer.data).data?.id === photo.id
    ? { result: 'stored' }
    : NOT_OUR_SERVER;
}

/**
 * Gives an outcome for each of the step's items, and never rejects. Only the server's receipt for this very id counts as stored. `onSent` says that the last byte
 * has been handed to the network.
 */
export async function send(
  ports: OutboxPorts,
  step: Step,
  request: AbortController,
  onSent: () => void,
): Promise<Outcome[]> {
  const { item, photo, batch } = step;
  const watch = (): (() => void) => ports.clock.after(STALLED_MS, () => request.abort());
  let stopWatching = watch();
  let isSettled = false;
  const config: AxiosRequestConfig = {
    signal: request.signal,
    timeout: 0,
    onUploadProgress: ({ loaded, total }) => {
      if (isSettled) return;
      stopWatching();
      stopWatching = watch();
      if (loaded === total) onSent();
    },
  };
  try {
    if (batch) return await sendBatch(ports, batch, config);
    return [await (photo ? sendPhoto(ports, item, photo, config) : sendRecord(ports, item, config))];
  } catch (error) {
    return itemsOf(step).map(() => (batch ? outcomeOfBatchError(error) : outcomeOfError(error)));
  } finally {
    isSettled = true;
    stopWatching();
  }
}
