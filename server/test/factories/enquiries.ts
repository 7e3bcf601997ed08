import { randomUUID } from 'node:crypto';
import { buildSearchText } from '../../src/modules/enquiries/mapping.js';
import { generateRefCode } from '../../src/modules/enquiries/ref-code.js';
import { enquiries } from '../../src/modules/enquiries/table.js';

/** Returns a valid body for `POST /enquiries`. */
export function buildEnquiryInput(modelIds, values = {}) {
  return {
    name: 'Ananya Iyer',
    company: 'Studio Neel',
    email: 'ananya@studioneel.test',
    phone: '+919876543210',
    dateFrom: '2027-02-12',
    dateTo: '2027-02-14',
    city: 'Jaipur',
    usage: 'campaign',
    message: 'Three-day festive campaign, print and digital.',
    modelIds,
    ...values,
  };
}

export async function insertEnquiry({ database, clock }, modelIds, values = {}) {
  const fields = { refCode: generateRefCode(), ...buildEnquiryInput(modelIds, values) };
  const [enquiry] = await database
    .insert(enquiries)
    .values({
      searchText: buildSearchText(fields),
      deviceId: randomUUID(),
      deviceSequence: 1,
      createdAt: clock.now(),
      ...fields,
    })
    .returning();
  return enquiry;
}
