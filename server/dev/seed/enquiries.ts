import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { Dependencies } from '../../src/dependencies.js';
import { buildSearchText } from '../../src/modules/enquiries/mapping.js';
import { generateRefCode } from '../../src/modules/enquiries/ref-code.js';
import { enquiries, type EnquiryRow } from '../../src/modules/enquiries/table.js';
import { getSeededModelId } from './models.js';

type SenderField =
  'name' | 'company' | 'email' | 'phone' | 'city' | 'usage' | 'budgetNote' | 'message';

interface SeedEnquiry extends Pick<EnquiryRow, SenderField | 'status'> {
  modelNames: string[];
  ageHours: number;
  /** The first and last shoot day, in days from today. */
  dayOffsets: [number, number];
}

const SEED_ENQUIRIES: SeedEnquiry[] = [
  {
    name: 'Ananya Kapoor',
    company: 'Studio Neel',
    email: 'ananya@studioneel.test',
    phone: '+919876543210',
    city: 'Jaipur',
    usage: 'campaign',
    budgetNote: 'About 1.5 lakh per model, per day',
    message: 'Three-day festive campaign, print and digital. Travel and stay are covered.',
    status: 'new',
    modelNames: ['Meher Sethi', 'Tara Pillai', 'Kabir Rao'],
    ageHours: 2,
    dayOffsets: [3, 5],
  },
  {
    name: 'Pranav Kulkarni',
    company: 'Sahyadri Outdoors',
    email: 'pranav@sahyadri.test',
    phone: '+919876500787',
    city: 'Lonavala',
    usage: 'commercial',
    budgetNote: null,
    message:
      'A 30-second film for our trekking range. We need two people who are comfortable on a rope, with a sunrise call.',
    status: 'new',
    modelNames: ['Arjun Malhotra', 'Tenzin Dolma'],
    ageHours: 5,
    dayOffsets: [16, 17],
  },
  {
    name: 'Sana Mirza',
    company: null,
    email: 'sana.mirza@example.com',
    phone: '+919876500898',
    city: 'Hyderabad',
    usage: 'other',
    budgetNote: 'Small, but we can pay on the day',
    message:
      'I am a textile graduate shooting my first lookbook of six ikat pieces. Half a day would be enough.',
    status: 'new',
    modelNames: ['Saanvi Reddy'],
    ageHours: 21,
    dayOffsets: [24, 24],
  },
  {
    name: 'Camille Roux',
    company: 'Maison Céleste',
    email: 'camille@maisonceleste.test',
    phone: '+33199001234',
    city: 'Udaipur',
    usage: 'campaign',
    budgetNote: 'Please quote for Europe, 12 months',
    message:
      'Our resort collection, shot on the lake.\nCould you tell us who is free, and send recent digitals?',
    status: 'new',
    modelNames: ['Ira Menon', 'Noor Qureshi', 'Zoë D’Souza', 'Devika Nair', 'Imran Sheikh'],
    ageHours: 30,
    dayOffsets: [34, 37],
  },
  {
    name: 'Ishaan Dutta',
    company: 'Monsoon Magazine',
    email: 'ishaan@monsoonmag.test',
    phone: '+919876500454',
    city: 'Kolkata',
    usage: 'editorial',
    budgetNote: 'Editorial rate',
    message: 'Cover and a twelve-page story in the old mansions of north Kolkata.',
    status: 'in_progress',
    modelNames: ['Rhea Banerjee', 'Neil Mukherjee'],
    ageHours: 52,
    dayOffsets: [9, 10],
  },
  {
    name: 'Rohan Bhatia',
    company: 'Loom Denim',
    email: 'rohan@loomdenim.test',
    phone: '+919876500121',
    city: 'Bengaluru',
    usage: 'e-commerce',
    budgetNote: 'Same day rate as last season',
    message: 'Catalogue day for the new fits, about 60 looks on white.',
    status: 'in_progress',
    modelNames: ['Vihaan Shetty', 'Simran Gill'],
    ageHours: 75,
    dayOffsets: [12, 12],
  },
  {
    name: 'Lakshmi Narayanan',
    company: 'Kora Handloom',
    email: 'lakshmi@korahandloom.test',
    phone: '+919876500343',
    city: 'Chennai',
    usage: 'campaign',
    budgetNote: null,
    message: 'Wedding silks, shot at the weavers’ looms and in a Chettinad house.',
    status: 'converted',
    modelNames: ['Lalitha Raghunathan'],
    ageHours: 150,
    dayOffsets: [7, 7],
  },
  {
    name: 'Gaurav Arora',
    company: 'Arora Events',
    email: 'gaurav@aroraevents.test',
    phone: '+919876500909',
    city: 'Delhi',
    usage: 'other',
    budgetNote: null,
    message: 'Looking for a host for a product launch at short notice.',
    status: 'closed',
    modelNames: ['Dev Chauhan'],
    ageHours: 260,
    dayOffsets: [-8, -8],
  },
];

export async function seedEnquiries({ database, clock, config }: Dependencies): Promise<void> {
  const now = DateTime.fromJSDate(clock.now(), { zone: config.agencyTimeZone });
  const getDate = (days: number): string => now.plus({ days }).toFormat('yyyy-MM-dd');
  const getModelId = (name: string): Promise<string> => getSeededModelId(database, name);
  for (const { modelNames, ageHours, dayOffsets, ...fields } of SEED_ENQUIRIES) {
    const refCode = generateRefCode();
    await database.insert(enquiries).values({
      ...fields,
      refCode,
      searchText: buildSearchText({ ...fields, refCode }),
      modelIds: await Promise.all(modelNames.map(getModelId)),
      dateFrom: getDate(dayOffsets[0]),
      dateTo: getDate(dayOffsets[1]),
      deviceId: randomUUID(),
      deviceSequence: 1,
      createdAt: now.minus({ hours: ageHours }).toJSDate(),
    });
  }
}
