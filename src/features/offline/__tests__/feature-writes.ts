import { buildArticle } from '@test/factories/articles';
import { buildAudition } from '@test/factories/auditions';
import { buildBooking } from '@test/factories/bookings';
import { buildEnquiryFormValues } from '@test/factories/enquiries';
import { buildModel } from '@test/factories/models';
import { useArticleEditor } from '@/features/article-editor/use-article-editor';
import {
  useAnswerAudition,
  useCreateAudition,
  useUpdateAudition,
} from '@/features/auditions/mutations';
import { bookingFormSchema, toBookingFormValues } from '@/features/bookings/booking-form-schema';
import { useCreateBooking, useUpdateBooking } from '@/features/bookings/mutations';
import { useSubmitCheckIn } from '@/features/check-in/mutations';
import { useCreateClient, useUpdateClient } from '@/features/clients/mutations';
import { useQueueEnquiry } from '@/features/enquiry/visitor-enquiries';
import { useCreateModel, useUpdateModel } from '@/features/model-editing/mutations';
import { useMediaWrites } from '@/features/portfolio/mutations';
import { useUpdateReminderSettings } from '@/features/reminders/mutations';

const model = buildModel();
const booking = buildBooking();
const audition = buildAudition();
export const article = buildArticle({ published: false });

export function useArticleSave(articleId) {
  const values = { title: 'Monsoon notes', category: 'news', coverImageId: '', blocks: [] };
  const lastSave = { values: null, baseline: null, isQueued: false };
  return useArticleEditor({ articleId, values, lastSave }).saveArticle;
}

/** `useWrite` is the feature's own hook, and `input` is what its screen passes to it. */
export const ACCOUNT_WRITES = [
  {
    name: 'a check-in',
    role: 'talent',
    route: 'POST /checkins',
    useWrite: () => useSubmitCheckIn(booking).mutateAsync,
    input: { at: Date.parse(booking.callTime) },
  },
  {
    name: 'an audition response',
    role: 'talent',
    route: 'PATCH /assignments/assignment',
    useWrite: () => useAnswerAudition(audition).mutateAsync,
    input: { assignmentId: 'assignment', response: 'declined' },
  },
  {
    name: 'a profile or model edit',
    role: 'talent',
    route: `PATCH /models/${model.id}`,
    useWrite: () => useUpdateModel(model).mutateAsync,
    input: { bio: 'Dances Kathak.' },
  },
  {
    name: 'a settings edit',
    role: 'talent',
    route: 'PATCH /me',
    useWrite: () => useUpdateReminderSettings().mutateAsync,
    input: { remindersOn: false },
  },
  {
    name: 'a media order',
    role: 'talent',
    route: `PUT /models/${model.id}/media-order`,
    useWrite: () => useMediaWrites(model).saveOrder,
    input: ['second', 'first'],
  },
  {
    name: 'a new model',
    role: 'staff',
    route: 'POST /models',
    useWrite: () => useCreateModel().mutateAsync,
    input: { id: 'zoya', displayName: 'Zoya Mirza' },
  },
  {
    name: 'a new client',
    role: 'staff',
    route: 'POST /clients',
    useWrite: useCreateClient,
    input: { id: 'loom', company: 'Loom House' },
  },
  {
    name: 'a client edit',
    role: 'staff',
    route: `PATCH /clients/${booking.client.id}`,
    useWrite: () => useUpdateClient(booking.client),
    input: { notes: 'Pays on time' },
  },
  {
    name: 'a new booking',
    role: 'staff',
    route: 'POST /bookings',
    useWrite: useCreateBooking,
    input: bookingFormSchema.parse(toBookingFormValues(booking)),
  },
  {
    name: 'a booking edit',
    role: 'staff',
    route: `PATCH /bookings/${booking.id}`,
    useWrite: () => useUpdateBooking(booking),
    input: { changes: { status: 'cancelled' }, verb: 'Cancel', sentMessage: 'Cancelled' },
  },
  {
    name: 'a new audition',
    role: 'staff',
    route: 'POST /auditions',
    useWrite: () => useCreateAudition().mutateAsync,
    input: { id: 'denim', title: 'Denim casting' },
  },
  {
    name: 'an audition edit',
    role: 'staff',
    route: `PATCH /auditions/${audition.id}`,
    useWrite: () => useUpdateAudition(audition).mutateAsync,
    input: { place: 'Juhu' },
  },
  {
    name: 'an article edit',
    role: 'staff',
    route: `PATCH /articles/${article.id}`,
    useWrite: () => useArticleSave(article.id),
    input: 'save',
  },
];

export const ENQUIRY_WRITE = {
  name: 'an enquiry',
  role: 'talent',
  route: 'POST /enquiries',
  useWrite: useQueueEnquiry,
  input: buildEnquiryFormValues(),
};
