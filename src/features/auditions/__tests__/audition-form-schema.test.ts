import { getContractProperties } from '@test/openapi';
import { auditionFormSchema, MAX_MODEL_COUNT } from '../audition-form-schema';

const contract = getContractProperties('AuditionInput');

test.each(['title', 'place', 'brief', 'bring'])('%s has the server’s maximum length', (field) => {
  expect(auditionFormSchema.shape[field].maxLength).toBe(contract[field].maxLength);
});

test('the model limit is the server’s', () => {
  expect(MAX_MODEL_COUNT).toBe(contract.modelIds.maxItems);
});
