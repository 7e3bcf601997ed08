import { buildModel } from '@test/factories/models';

export const ENQUIRY = {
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
  message: 'Three-day festive campaign.',
  modelIds: ['meher', 'tara'],
  models: [buildModel(), buildModel({ id: 'tara', displayName: 'Tara Pillai' })],
  status: 'new',
  createdAt: '2027-02-01T04:30:00.000Z',
  bookings: [],
  otherBookings: [],
};
