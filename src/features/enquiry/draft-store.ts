import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from '@/stores/persistence';
import { getToday } from '@/utils/dates';
import type { EnquiryFormValues, EnquiryModel } from './enquiry-form-schema';

export const EMPTY_SHOOT = {
  dates: { dateFrom: '', dateTo: '' },
  city: '',
  usage: null,
  message: '',
  budgetNote: '',
} satisfies Partial<EnquiryFormValues>;

const EMPTY_CONTACT = { name: '', company: '', email: '', phone: '' };

interface DraftState {
  values: EnquiryFormValues;
  /** The `modelIds` parameter that the draft's form was opened with; `null` once it is sent. */
  modelIdsParam: string | null;
}

/** The unsent form. Its contact details outlast a submission, which is how they are remembered. */
export const useDraftStore = create<DraftState>()(
  persist(
    (): DraftState => ({
      values: { models: [], ...EMPTY_SHOOT, ...EMPTY_CONTACT },
      modelIdsParam: null,
    }),
    createPersistOptions('enquiry-draft'),
  ),
);

export function saveDraft(values: EnquiryFormValues, modelIdsParam: string): void {
  useDraftStore.setState({ values, modelIdsParam });
}

/** Forgets the models and the shoot, and keeps the contact details. */
export function clearDraft(): void {
  useDraftStore.setState(({ values }) => ({
    values: { ...values, models: [], ...EMPTY_SHOOT },
    modelIdsParam: null,
  }));
}

export function hasShootDetails({
  dates,
  city,
  usage,
  message,
  budgetNote,
}: EnquiryFormValues): boolean {
  return [dates.dateFrom, city, usage, message, budgetNote].some(Boolean);
}

/** Resumes the draft. Opened for other models, it keeps the text and takes `requestedModels`. */
export function getInitialValues(
  modelIdsParam: string,
  requestedModels: EnquiryModel[],
): EnquiryFormValues {
  const { values, modelIdsParam: draftParam } = useDraftStore.getState();
  const keepsModels = draftParam === modelIdsParam && values.models.length > 0;
  return {
    ...values,
    models: keepsModels ? values.models : requestedModels,
    dates: values.dates.dateTo < getToday() ? EMPTY_SHOOT.dates : values.dates,
  };
}
