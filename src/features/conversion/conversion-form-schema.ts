import * as z from 'zod';
import {
  createChoiceSchema,
  createShootFormValues,
  shootFormSchema,
  toLocalPeriod,
  toShootDetails,
  type ClientChoice,
} from '@/features/bookings/shoot-form-schema';
import {
  clientFormSchema,
  toClientFormValues,
  type ClientFormValues,
} from '@/features/clients/client-form-schema';
import type { EnquiryDetail } from '@/features/inbox/queries';
import type { Schemas } from '@/services/api/types';
import { addDays, parseWallClock } from '@/utils/dates';

export const MAX_MODEL_COUNT = 50;
export const MAX_DAY_COUNT = 31;
/** A longer range is more likely a window to choose from than a shoot of that length. */
const MAX_PRESELECTED_DAY_COUNT = 7;

const DEFAULT_TITLES: Record<Schemas['EnquiryUsage'], string> = {
  editorial: 'Editorial',
  commercial: 'Commercial',
  'e-commerce': 'E-commerce shoot',
  campaign: 'Campaign',
  other: 'Shoot',
};

/** The form holds both kinds of client, and only the chosen kind is validated. */
const clientChoiceSchema = z.discriminatedUnion('clientKind', [
  z.object({
    clientKind: z.literal('existing'),
    existingClient: createChoiceSchema<ClientChoice>('Choose a client'),
    client: z.custom<ClientFormValues>(),
  }),
  z.object({
    clientKind: z.literal('new'),
    existingClient: z.custom<ClientChoice | null>(),
    client: clientFormSchema,
  }),
]);

export const conversionFormSchema = shootFormSchema
  .safeExtend({
    modelIds: z
      .array(z.string())
      .min(1, 'Choose at least one model')
      .max(MAX_MODEL_COUNT, `Choose ${MAX_MODEL_COUNT} models or fewer`),
    dates: z
      .array(z.string())
      .min(1, 'Choose at least one day')
      .max(MAX_DAY_COUNT, `Choose ${MAX_DAY_COUNT} days or fewer`),
  })
  .and(clientChoiceSchema);

export type ConversionFormValues = z.input<typeof conversionFormSchema>;
export type ConversionFormOutput = z.output<typeof conversionFormSchema>;

/** The days that the enquiry asks for, up to `MAX_DAY_COUNT`. */
export function listRequestedDates({ dateFrom, dateTo }: EnquiryDetail): string[] {
  const dayCount = parseWallClock(dateTo).diff(parseWallClock(dateFrom), 'day') + 1;
  return Array.from({ length: Math.min(dayCount, MAX_DAY_COUNT) }, (_, index) =>
    addDays(dateFrom, index),
  );
}

export function toConversionFormValues(
  enquiry: EnquiryDetail,
  matchedClient: ClientChoice | null,
  timeZone: string,
): ConversionFormValues {
  const requestedDates = listRequestedDates(enquiry);
  return {
    ...createShootFormValues(timeZone),
    title: DEFAULT_TITLES[enquiry.usage],
    status: 'confirmed',
    address: enquiry.city,
    modelIds: enquiry.models.map((model) => model.id),
    dates: requestedDates.length <= MAX_PRESELECTED_DAY_COUNT ? requestedDates : [],
    clientKind: matchedClient ? 'existing' : 'new',
    existingClient: matchedClient,
    client: toClientFormValues({
      company: enquiry.company ?? enquiry.name,
      contactName: enquiry.name,
      email: enquiry.email,
      phone: enquiry.phone,
    }),
  };
}

export function toConversion(output: ConversionFormOutput): Schemas['Conversion'] {
  return {
    ...toShootDetails(output),
    modelIds: output.modelIds,
    days: output.dates.map((date) => toLocalPeriod(date, output)),
    ...(output.clientKind === 'new'
      ? { client: output.client }
      : { clientId: output.existingClient.id }),
  };
}
