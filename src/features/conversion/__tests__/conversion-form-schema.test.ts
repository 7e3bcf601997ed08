import { buildEnquiry } from '@test/factories/enquiries';
import { buildModel } from '@test/factories/models';
import { getContractProperties } from '@test/openapi';
import {
  conversionFormSchema,
  MAX_DAY_COUNT,
  MAX_MODEL_COUNT,
  toConversion,
  toConversionFormValues,
} from '../conversion-form-schema';

const ENQUIRY = buildEnquiry({
  models: [buildModel(), buildModel({ id: 'tara', displayName: 'Tara Pillai' })],
});

const STUDIO_NEEL = { id: 'neel', company: 'Studio Neel' };

function buildValues(matchedClient, values = {}) {
  return {
    ...toConversionFormValues(ENQUIRY, matchedClient, 'Asia/Kolkata'),
    callTime: '06:30',
    wrapTime: '17:00',
    locationName: 'Haveli courtyard',
    coordinates: '26.9124, 75.7873',
    ...values,
  };
}

test('by default, every requested model is confirmed on every requested day', () => {
  expect(toConversion(conversionFormSchema.parse(buildValues(STUDIO_NEEL)))).toMatchObject({
    status: 'confirmed',
    modelIds: ['meher', 'tara'],
    days: [12, 13, 14].map((day) => ({
      callTime: `2027-02-${day}T06:30`,
      wrapTime: `2027-02-${day}T17:00`,
    })),
  });
});

test('no day of a long range is preselected', () => {
  const enquiry = { ...ENQUIRY, dateTo: '2027-03-31' };

  expect(toConversionFormValues(enquiry, null, 'Asia/Kolkata').dates).toEqual([]);
});

test('without a matched client, one is created from the enquiry', () => {
  expect(toConversion(conversionFormSchema.parse(buildValues(null))).client).toMatchObject({
    company: 'Studio Neel',
    contactName: 'Ananya Kapoor',
    email: 'ananya@studioneel.test',
  });
});

test('the new client’s fields are ignored when an existing client is chosen', () => {
  const values = buildValues(STUDIO_NEEL, { client: { email: 'ananya@' } });

  const conversion = toConversion(conversionFormSchema.parse(values));

  expect([conversion.clientId, conversion.client]).toEqual(['neel', undefined]);
});

test('the limits match the contract', () => {
  const { modelIds, days } = getContractProperties('Conversion');

  expect([MAX_MODEL_COUNT, MAX_DAY_COUNT]).toEqual([modelIds.maxItems, days.maxItems]);
});
