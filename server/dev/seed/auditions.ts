import { DateTime } from 'luxon';
import { getOnlyRow } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { AuditionResponse } from '../../src/modules/auditions/schemas.js';
import { assignments, auditions } from '../../src/modules/auditions/table.js';
import { getSeededModelId } from './models.js';

interface SeedAudition {
  title: string;
  brief: string;
  place: string;
  bring: string;
  dayOffset: number;
  time: { hour: number; minute: number };
  timeZone?: string;
  responsesByModelName: Record<string, AuditionResponse>;
}

const SEED_AUDITIONS: SeedAudition[] = [
  {
    title: 'Bridal couture week casting',
    brief:
      'Runway casting for the closing show. Expect two walks, one in a weighted lehenga, and quick polaroids. The designer wants a slow, composed pace.',
    place: 'The Atelier, 14 Rampart Row, Kala Ghoda, Mumbai',
    bring: 'Nude heels, fitted black basics and two comp cards. Hair tied back, no make-up.',
    dayOffset: 2,
    time: { hour: 11, minute: 0 },
    responsesByModelName: {
      'Meher Sethi': 'pending',
      'Tara Pillai': 'attending',
      'Ira Menon': 'attending',
      'Saanvi Reddy': 'declined',
      'Zoë D’Souza': 'pending',
    },
  },
  {
    title: 'Tulsi Botanicals skincare film',
    brief: 'A 30-second film. You will read two lines to camera, in Hindi and English.',
    place: 'Studio 4, Aram Nagar Part 2, Versova, Mumbai',
    bring: 'A plain white top. Come with clean skin and natural nails.',
    dayOffset: 5,
    time: { hour: 15, minute: 30 },
    responsesByModelName: { 'Meher Sethi': 'attending', 'Ira Menon': 'pending' },
  },
  {
    title: 'Loom Denim summer lookbook',
    brief: 'Go-see and fitting for the summer range. Relaxed, with plenty of movement.',
    place: 'Loom Denim design office, Shahpur Jat, Delhi',
    bring: 'White T-shirt and trainers.',
    dayOffset: 8,
    time: { hour: 10, minute: 0 },
    responsesByModelName: { 'Kabir Rao': 'attending', 'Tara Pillai': 'pending' },
  },
  {
    title: 'Resort show go-see',
    brief: 'Meet the casting director for the resort show. The client covers travel and stay.',
    place: 'Building 7, Dubai Design District, Dubai',
    bring: 'Passport, heels and your portfolio book.',
    dayOffset: 16,
    time: { hour: 13, minute: 0 },
    timeZone: 'Asia/Dubai',
    responsesByModelName: { 'Meher Sethi': 'declined', 'Kabir Rao': 'pending' },
  },
  {
    title: 'Ambar Jewels heritage campaign',
    brief: 'Close-up tests of face, neck and hands in polki and temple jewellery.',
    place: 'Ambar Jewels, Hughes Road, Mumbai',
    bring: 'A strapless or wide-necked top. No nail colour.',
    dayOffset: -6,
    time: { hour: 12, minute: 0 },
    responsesByModelName: { 'Meher Sethi': 'attending', 'Tara Pillai': 'declined' },
  },
  {
    title: 'Monsoon Magazine cover story',
    brief: 'An informal meeting with the fashion editor.',
    place: 'Monsoon Magazine, Kamala Mills, Lower Parel, Mumbai',
    bring: '',
    dayOffset: -19,
    time: { hour: 16, minute: 30 },
    responsesByModelName: { 'Meher Sethi': 'attending', 'Kabir Rao': 'attending' },
  },
];

async function seedAudition(
  { database, clock, config }: Dependencies,
  { dayOffset, time, responsesByModelName, ...values }: SeedAudition,
): Promise<void> {
  const timeZone = values.timeZone ?? config.agencyTimeZone;
  const today = DateTime.fromJSDate(clock.now(), { zone: timeZone }).startOf('day');
  const startsAt = today.plus({ days: dayOffset }).set(time).toJSDate();
  const audition = getOnlyRow(
    await database
      .insert(auditions)
      .values({ ...values, startsAt, timeZone })
      .returning(),
  );
  for (const [name, response] of Object.entries(responsesByModelName)) {
    const modelId = await getSeededModelId(database, name);
    await database.insert(assignments).values({ auditionId: audition.id, modelId, response });
  }
}

export async function seedAuditions(dependencies: Dependencies): Promise<void> {
  for (const audition of SEED_AUDITIONS) await seedAudition(dependencies, audition);
}
