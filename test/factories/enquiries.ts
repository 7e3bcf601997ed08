import { buildModel } from './models';

/** Returns a new enquiry as staff receive it. It also serves as an inbox item. */
export function buildEnquiry(values = {}) {
  const models = values.models ?? [buildModel()];
  return {
    id: 'festive',
    refCode: 'K7M4Q9XD',
    name: 'Ananya Kapoor',
    company: 'Studio Neel',
    email: 'ananya@studioneel.test',
    phone: '+919876543210',
    dateFrom: '2027-02-12',
    dateTo: '2027-02-14',
    city: 'Jaipur',
    usage: 'campaign',
    budgetNote: null,
    message: 'Three-day festive campaign, print and digital.',
    modelIds: models.map((model) => model.id),
    models,
    status: 'new',
    createdAt: '2027-02-01T04:30:00.000Z',
    bookings: [],
    otherBookings: [],
    ...values,
  };
}

/** Returns valid values for the enquiry form. */
export function buildEnquiryFormValues(values = {}) {
  return {
    models: [buildModel()],
    dates: { dateFrom: '2099-02-12', dateTo: '2099-02-14' },
    city: 'Jaipur',
    usage: 'campaign',
    message: 'Three-day festive campaign, print and digital.',
    budgetNote: '',
    name: 'Ananya Kapoor',
    company: 'Studio Neel',
    email: 'ananya@studioneel.test',
    phone: '98765 43210',
    ...values,
  };
}
