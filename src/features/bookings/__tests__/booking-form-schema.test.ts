import { buildBooking } from '@test/factories/bookings';
import { getContractProperties } from '@test/openapi';
import { bookingFormSchema, toBookingFormValues, toBookingInput } from '../booking-form-schema';

const validValues = toBookingFormValues(buildBooking());

function getInvalidFields(values) {
  const issues = bookingFormSchema.safeParse({ ...validValues, ...values }).error?.issues ?? [];
  return issues.map((issue) => issue.path.join('.'));
}

test.each(['06:00', '06:30'])('a wrap at %s is refused for a 6:30 call', (wrapTime) => {
  expect(getInvalidFields({ wrapTime })).toEqual(['wrapTime']);
});

test('an early wrap is reported together with other errors', () => {
  expect(getInvalidFields({ wrapTime: '06:00', model: null, coordinates: '' }).sort()).toEqual([
    'coordinates',
    'model',
    'wrapTime',
  ]);
});

test('a night shoot wraps on the next date', () => {
  const values = {
    ...validValues,
    date: '2027-02-28',
    callTime: '20:00',
    wrapTime: '05:00',
    wrapsNextDay: true,
  };

  expect(toBookingInput(bookingFormSchema.parse(values))).toMatchObject({
    callTime: '2027-02-28T20:00',
    wrapTime: '2027-03-01T05:00',
  });
});

test('a New York shoot across a clock change keeps its local times', () => {
  const booking = buildBooking({
    callTime: '2027-03-13T22:00:00-05:00',
    wrapTime: '2027-03-14T06:00:00-04:00',
  });

  expect(toBookingInput(bookingFormSchema.parse(toBookingFormValues(booking)))).toMatchObject({
    callTime: '2027-03-13T22:00',
    wrapTime: '2027-03-14T06:00',
  });
});

test.each(['title', 'locationName', 'address', 'contactRole', 'wardrobe', 'notes'])(
  'the limit of %s matches the contract',
  (field) => {
    expect(bookingFormSchema.shape[field].maxLength).toBe(
      getContractProperties('BookingInput')[field].maxLength,
    );
  },
);
