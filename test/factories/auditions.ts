import { buildModel } from './models';

export function buildAssignment(values = {}) {
  return {
    id: 'assignment',
    auditionId: 'bridal',
    modelId: 'meher',
    response: 'pending',
    model: buildModel(),
    ...values,
  };
}

/** An upcoming audition with one unanswered assignment. */
export function buildAudition(values = {}) {
  return {
    id: 'bridal',
    title: 'Bridal couture casting',
    brief: 'Two walks and polaroids.',
    startsAt: '2099-02-12T11:00:00+05:30',
    timeZone: 'Asia/Kolkata',
    timeZoneAbbreviation: 'IST',
    place: 'Kala Ghoda, Mumbai',
    bring: 'Nude heels',
    createdBy: null,
    assignments: [buildAssignment()],
    ...values,
  };
}
