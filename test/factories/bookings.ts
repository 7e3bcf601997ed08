import { randomUUID } from 'node:crypto';
import { buildModel } from './models';

/** Returns a confirmed booking on 12 February 2027, as staff receive it. */
export function buildBooking(values = {}) {
  const model = values.model ?? buildModel();
  const client = values.client ?? { id: randomUUID(), company: 'Studio Neel' };
  const callDate = values.callDate ?? values.callTime?.slice(0, 10) ?? '2027-02-12';
  return {
    id: randomUUID(),
    modelId: model.id,
    model,
    clientId: client.id,
    client,
    enquiryId: null,
    title: 'Festive campaign',
    status: 'confirmed',
    callDate,
    callTime: `${callDate}T06:30:00+05:30`,
    wrapTime: `${callDate}T17:00:00+05:30`,
    timeZone: 'Asia/Kolkata',
    timeZoneAbbreviation: 'IST',
    wrapTimeZoneAbbreviation: 'IST',
    locationName: 'Haveli courtyard',
    address: 'Amer Road, Jaipur 302002',
    lat: 26.9124,
    lng: 75.7873,
    rate: 125_000,
    currency: 'INR',
    contactRole: '',
    wardrobe: '',
    notes: '',
    hasOverlap: false,
    checkIn: null,
    ...values,
  };
}
