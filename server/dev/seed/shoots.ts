import type { BookingStatus } from '../../src/modules/bookings/schemas.js';

const LOCATIONS = {
  haveli: { locationName: 'Haveli courtyard', address: 'Amer Road, Jaipur 302002', lat: 26.9855, lng: 75.8513 },
  millStudio: { locationName: 'Mill Studio, floor 2', address: 'Senapati Bapat Marg, Lower Parel, Mumbai 400013', lat: 18.9949, lng: 72.8258 },
  ballardEstate: { locationName: 'Ballard Estate', address: 'Calicut Road, Fort, Mumbai 400001', lat: 18.9345, lng: 72.8402 },
  bandraShowroom: { locationName: 'Ambar showroom', address: 'Turner Road, Bandra West, Mumbai 400050', lat: 19.0596, lng: 72.8295 },
  madhIsland: { locationName: 'Madh Island villa', address: 'Madh–Marve Road, Malad West, Mumbai 400061', lat: 19.1452, lng: 72.7935 },
  chettinadHouse: { locationName: 'Chettinad house', address: 'Kutchery Road, Mylapore, Chennai 600004', lat: 13.0368, lng: 80.2707 },
  newYorkLoft: { locationName: 'Daylight loft', address: 'West 26th Street, New York, NY 10001', lat: 40.7503, lng: -74.0047 },
};

export interface SeedShoot {
  title: string;
  company: string;
  modelNames: string[];
  status: BookingStatus;
  location: (typeof LOCATIONS)[keyof typeof LOCATIONS];
  timeZone?: string;
  /** Days from today. */
  dayOffset: number;
  /** A local time, or `now` for the start of the current half hour. */
  call: string;
  durationHours: number;
  rate?: number;
  contactRole?: string;
  wardrobe?: string;
  notes?: string;
  /** Links the bookings to the seed's converted enquiry. */
  isFromEnquiry?: boolean;
}

export const SHOOTS: SeedShoot[] = [
  { title: 'Bridal lookbook', company: 'Studio Neel', modelNames: ['Meher Sethi', 'Noor Qureshi'], status: 'completed', location: LOCATIONS.haveli, dayOffset: -9, call: '06:30', durationHours: 11, rate: 125_000, contactRole: 'Line producer' },
  { title: 'Winter fits', company: 'Loom Denim', modelNames: ['Kabir Rao'], status: 'completed', location: LOCATIONS.millStudio, dayOffset: -5, call: '09:00', durationHours: 9, rate: 60_000 },
  { title: 'Hair oil film', company: 'Tulsi Botanicals', modelNames: ['Devika Nair'], status: 'completed', location: LOCATIONS.madhIsland, dayOffset: -3, call: '07:00', durationHours: 12, rate: 240_000 },
  { title: 'Beauty story', company: 'Monsoon Magazine', modelNames: ['Tara Pillai'], status: 'completed', location: LOCATIONS.millStudio, dayOffset: -2, call: '10:00', durationHours: 6, rate: 18_500 },
  { title: 'Menswear story', company: 'Monsoon Magazine', modelNames: ['Arjun Malhotra', 'Imran Sheikh'], status: 'completed', location: LOCATIONS.ballardEstate, dayOffset: -1, call: '06:00', durationHours: 8, rate: 18_500 },
  { title: 'Festive campaign', company: 'Studio Neel', modelNames: ['Meher Sethi'], status: 'confirmed', location: LOCATIONS.haveli, dayOffset: 0, call: 'now', durationHours: 7, rate: 125_000, contactRole: 'Line producer', wardrobe: 'Nude basics, flat sandals, clean hair', notes: 'Meals on set. Six looks before the first break.' },
  { title: 'Spring catalogue', company: 'Loom Denim', modelNames: ['Kabir Rao', 'Simran Gill'], status: 'confirmed', location: LOCATIONS.millStudio, dayOffset: 0, call: '08:00', durationHours: 9, rate: 60_000, contactRole: 'Studio manager', wardrobe: 'White T-shirt, plain trainers' },
  { title: 'Polki close-ups', company: 'Ambar Jewels', modelNames: ['Ira Menon'], status: 'confirmed', location: LOCATIONS.bandraShowroom, dayOffset: 0, call: '14:00', durationHours: 5, rate: 85_000, wardrobe: 'Fresh manicure, no polish' },
  { title: 'Perfume film, night exteriors', company: 'Bandra Picture Company', modelNames: ['Zoë D’Souza'], status: 'confirmed', location: LOCATIONS.ballardEstate, dayOffset: 1, call: '20:00', durationHours: 9, rate: 310_000, contactRole: 'First assistant director', notes: 'A car takes you home after wrap.' },
  { title: 'Serum stills', company: 'Tulsi Botanicals', modelNames: ['Anaya Kapoor'], status: 'confirmed', location: LOCATIONS.madhIsland, dayOffset: 1, call: '09:00', durationHours: 6, rate: 95_000 },
  { title: 'Bridal set fitting', company: 'Ambar Jewels', modelNames: ['Anaya Kapoor'], status: 'confirmed', location: LOCATIONS.bandraShowroom, dayOffset: 1, call: '14:00', durationHours: 3, rate: 15_000 },
  { title: 'Temple jewellery stills', company: 'Ambar Jewels', modelNames: ['Meher Sethi'], status: 'confirmed', location: LOCATIONS.bandraShowroom, dayOffset: 2, call: '10:00', durationHours: 6, rate: 90_000, contactRole: 'Stylist', wardrobe: 'Strapless top, hair washed the night before' },
  { title: 'Cover fitting', company: 'Monsoon Magazine', modelNames: ['Meher Sethi'], status: 'option', location: LOCATIONS.millStudio, dayOffset: 2, call: '19:00', durationHours: 2 },
  { title: 'Street campaign', company: 'Loom Denim', modelNames: ['Rohan Fernandes'], status: 'cancelled', location: LOCATIONS.ballardEstate, dayOffset: 2, call: '07:00', durationHours: 8, rate: 75_000, notes: 'The street permit fell through.' },
  { title: 'Watch commercial', company: 'Bandra Picture Company', modelNames: ['Kabir Rao'], status: 'confirmed', location: LOCATIONS.madhIsland, dayOffset: 3, call: '07:30', durationHours: 12, rate: 275_000 },
  { title: 'Summer cottons', company: 'Kora Handloom', modelNames: ['Tara Pillai'], status: 'option', location: LOCATIONS.chettinadHouse, dayOffset: 4, call: '08:00', durationHours: 9, rate: 70_000 },
  { title: 'Wedding silks', company: 'Kora Handloom', modelNames: ['Lalitha Raghunathan'], status: 'confirmed', location: LOCATIONS.chettinadHouse, dayOffset: 7, call: '06:30', durationHours: 10, rate: 110_000, isFromEnquiry: true },
  { title: 'Skincare film', company: 'Tulsi Botanicals', modelNames: ['Meher Sethi'], status: 'option', location: LOCATIONS.madhIsland, dayOffset: 8, call: '07:00', durationHours: 10, rate: 220_000 },
  { title: 'Resort preview', company: 'Maison Céleste', modelNames: ['Meher Sethi'], status: 'confirmed', location: LOCATIONS.newYorkLoft, timeZone: 'America/New_York', dayOffset: 13, call: '09:00', durationHours: 8, rate: 450_000, contactRole: 'Producer', wardrobe: 'Black heels, nude underwear', notes: 'Flights and the hotel are in your email.' },
];
