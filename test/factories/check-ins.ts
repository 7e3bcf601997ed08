import { buildModel } from './models';

/** Returns an accepted check-in, 100 m from the site and 18 minutes before a 6:30 am call. */
export function buildCheckIn(values = {}) {
  return {
    id: 'check-in',
    bookingId: 'booking',
    modelId: 'meher',
    model: buildModel(),
    at: '2027-02-12T00:42:00.000Z',
    receivedAt: '2027-02-12T00:42:00.000Z',
    localTime: '2027-02-12T06:12:00+05:30',
    lat: 26.9133,
    lng: 75.7873,
    accuracyM: 12,
    distanceM: 100,
    mocked: false,
    flag: 'ok',
    reviewStatus: 'accepted',
    reviewReasons: [],
    booking: {
      title: 'Festive campaign',
      clientCompany: 'Studio Neel',
      locationName: 'Haveli courtyard',
      callTime: '2027-02-12T06:30:00+05:30',
      timeZoneAbbreviation: 'IST',
    },
    ...values,
  };
}

/** Returns the coordinates that lie `distanceM` north of `site`. */
export function getPositionNorthOf(site, distanceM) {
  const metresPerDegree = 111_195.08;
  return { lat: site.lat + distanceM / metresPerDegree, lng: site.lng };
}
