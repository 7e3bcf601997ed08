import { buildEnquiryFormValues } from '@test/factories/enquiries';
import { getContractProperties } from '@test/openapi';
import { enquiryFormSchema, MAX_MODEL_COUNT } from '../enquiry-form-schema';

const contract = getContractProperties('EnquiryInput');

function getInvalidFields(values) {
  const { error } = enquiryFormSchema.safeParse(buildEnquiryFormValues(values));
  return error?.issues.map((issue) => issue.path.join()) ?? [];
}

test.each(['98765 43210', '098765-43210', '+91 98765 43210', '022 2345 6789', '+44 7911 123456'])(
  'accepts the phone %s',
  (phone) => {
    expect(getInvalidFields({ phone })).toEqual([]);
  },
);

test.each([
  ['models', []],
  ['dates', { dateFrom: '', dateTo: '' }],
  ['dates', { dateFrom: '2099-02-12', dateTo: '2099-02-11' }],
  ['city', ' '],
  ['usage', null],
  ['message', ' Too short '],
  ['name', ''],
  ['email', 'casting@studio'],
  ['phone', '12345'],
])('refuses %s %j', (field, value) => {
  expect(getInvalidFields({ [field]: value })).toEqual([field]);
});

test.each(['name', 'company', 'city', 'budgetNote', 'message'])(
  '%s has the contract’s maximum length',
  (field) => {
    const { maxLength } = contract[field].anyOf?.[0] ?? contract[field];

    expect(enquiryFormSchema.shape[field].maxLength).toBe(maxLength);
  },
);

test('the message has the contract’s minimum length', () => {
  expect(enquiryFormSchema.shape.message.minLength).toBe(contract.message.minLength);
});

test('the model count has the contract’s maximum', () => {
  expect(MAX_MODEL_COUNT).toBe(contract.modelIds.maxItems);
});
