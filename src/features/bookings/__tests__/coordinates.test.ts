import {
  coordinatesSchema,
  formatCoordinates,
  isProbablySwapped,
  parseCoordinates,
} from '../coordinates';

const JAIPUR = { lat: 26.9124, lng: 75.7873 };

test.each([
  '26.9124, 75.7873',
  ' 26.9124 75.7873\n',
  '(26.9124,75.7873)',
  '26.9124° N, 75.7873° E',
  `26°54'44.64"N 75°47'14.28"E`,
  'geo:26.9124,75.7873?z=17',
  'https://www.google.com/maps/@26.9124,75.7873,17z',
  'https://www.google.com/maps/search/?api=1&query=26.9124%2C75.7873',
  'https://www.google.com/maps/search/26.9124,+75.7873?entry=tts',
  'Our studio https://maps.google.com/?q=26.9124,75.7873',
  'https://maps.apple.com/?ll=26.9124,75.7873&q=Haveli',
  'https://maps.apple.com/place?coordinate=26.9124,75.7873&name=Haveli',
  'https://www.openstreetmap.org/#map=17/26.9124/75.7873',
])('%j is read as its latitude and longitude', (text) => {
  expect(parseCoordinates(text)).toEqual(JAIPUR);
});

test.each([
  'https://www.google.com/maps/place/Haveli/@26.8,75.6,12z/data=!4m6!3m5!8m2!3d26.9124!4d75.7873',
  'https://www.openstreetmap.org/?mlat=26.9124&mlon=75.7873#map=12/26.8/75.6',
])('the pin is preferred to the centre of the view in %j', (link) => {
  expect(parseCoordinates(link)).toEqual(JAIPUR);
});

test.each(['40.7503, -74.0047', '40.7503, −74.0047', '40.7503° N, 74.0047° W'])(
  'the western longitude in %j is negative',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 40.7503, lng: -74.0047 });
  },
);

test.each([
  ['', 'Paste coordinates like'],
  ['26.9124', 'Paste coordinates like'],
  ['26,91', 'Paste coordinates like'],
  ['26.9124, 75', 'Paste coordinates like'],
  [`26°75'44"N 75°47'14"E`, 'Paste coordinates like'],
  ['https://www.google.com/maps/dir/Pune/Jaipur/@22.7,74.8,7z', 'This link has no coordinates'],
  ['226.9124, 75.7873', 'Paste coordinates like'],
  ['91.7362, 26.1445', 'Latitude comes first. Did you mean 26.1445, 91.7362?'],
  ['12, 3rd Cross, Jaipur', 'Paste coordinates like'],
  ['https://maps.app.goo.gl/x7Kq2', 'A short link has no coordinates'],
  ['https://www.google.com/maps/place/Haveli', 'This link has no coordinates'],
])('%j is refused with its cause', (text, expectedMessage) => {
  expect(coordinatesSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test.each([
  ['Mumbai', 72.8258, 18.9949],
  ['the Rann of Kutch', 69.5, 23.8],
  ['New York', -74.0047, 40.7503],
])('%s with longitude first is detected as swapped', (_location, lat, lng) => {
  expect(isProbablySwapped({ lat, lng })).toBe(true);
});

test.each([
  ['Mumbai', 18.9949, 72.8258],
  ['Reykjavík', 64.1466, -21.9426],
  ['Utqiaġvik', 71.2906, -156.7886],
])('%s with latitude first is not detected as swapped', (_location, lat, lng) => {
  expect(isProbablySwapped({ lat, lng })).toBe(false);
});

test.each([JAIPUR, { lat: 27, lng: -75.000001 }])(
  '%j is unchanged by formatting and parsing',
  (coordinates) => {
    expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
  },
);
