import { assignments, auditions } from '../../src/modules/auditions/table.js';

/** Inserts an audition two days after `TEST_START_TIME`, at 11:00 am in India. */
export async function insertAudition({ database }, values = {}) {
  const [audition] = await database
    .insert(auditions)
    .values({
      title: 'Bridal couture casting',
      startsAt: new Date('2027-02-03T11:00:00+05:30'),
      timeZone: 'Asia/Kolkata',
      place: 'Kala Ghoda, Mumbai',
      ...values,
    })
    .returning();
  return audition;
}

export async function insertAssignment({ database }, auditionId, modelId, values = {}) {
  const [assignment] = await database
    .insert(assignments)
    .values({ auditionId, modelId, ...values })
    .returning();
  return assignment;
}
