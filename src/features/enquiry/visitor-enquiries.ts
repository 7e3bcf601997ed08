import { randomUUID } from 'expo-crypto';
import type { Schemas } from '@/services/api/types';
import type { QueueEntry } from '@/services/offline-queue/entries';
import { useQueueEntries, useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import { getDeviceId } from '@/stores/preferences';
import { toEnquiryInput, type ValidEnquiry } from './enquiry-form-schema';
import { formatModelNames } from './wording';

export type DeliveryStatus = 'waiting' | 'sent' | 'refused';

/** An enquiry made on this phone, as the offline queue holds it. */
export interface VisitorEnquiry {
  entryId: string;
  createdAt: number;
  values: ValidEnquiry;
  status: DeliveryStatus;
  isSending: boolean;
  refCode: string | undefined;
  /** Why the server refused or deferred it. */
  problem: Schemas['Problem'] | undefined;
  retryAt: number | undefined;
}

const DELIVERY_STATUSES: Record<QueueEntry['status'], DeliveryStatus> = {
  queued: 'waiting',
  sending: 'waiting',
  sent: 'sent',
  rejected: 'refused',
};

function toVisitorEnquiry(entry: QueueEntry): VisitorEnquiry {
  return {
    entryId: entry.id,
    createdAt: entry.createdAt,
    values: entry.context as ValidEnquiry,
    status: DELIVERY_STATUSES[entry.status],
    isSending: entry.status === 'sending',
    refCode: (entry.result as Schemas['Enquiry'] | undefined)?.refCode,
    problem: entry.problem,
    retryAt: entry.retryAt,
  };
}

/** Newest first. */
export function useVisitorEnquiries(): VisitorEnquiry[] {
  const entries = useQueueEntries(({ request }) => request.path === '/enquiries');
  return entries.map(toVisitorEnquiry).reverse();
}

/** The idempotency key is stored with the request, so every retry is a replay of the same enquiry. */
export function useQueueEnquiry(): (values: ValidEnquiry) => Promise<WriteOutcome> {
  const submitWrite = useSubmitWrite();
  return (values) =>
    submitWrite('post', '/enquiries', {
      headers: { 'x-device-id': getDeviceId(), 'idempotency-key': randomUUID() },
      body: toEnquiryInput(values),
      label: `Enquiry about ${formatModelNames(values.models)}`,
      recordIds: [],
      invalidates: [],
      isVisitorWrite: true,
      context: values,
    });
}
