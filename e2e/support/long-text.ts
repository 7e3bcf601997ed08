export const LONG_EMAIL = 'lakshminarayanan.venkataraghavan@bandrapicturecompany.example.com';
const LONG_NAME = 'Lakshmipriya Venkataraghavan Subramaniam';

/** Creates an unpublished model with a long name and no photo. */
export function createLongNamedModel(backend) {
  return backend.callApi('staff', 'POST', '/models', {
    data: {
      displayName: LONG_NAME,
      division: 'new_faces',
      heightCm: 174,
      city: 'Thiruvananthapuram',
    },
  });
}

/** Gives the talent account's model a long name. */
export async function renameTalentModel(backend) {
  const { id } = await backend.findModel('Meher Sethi');
  return backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { displayName: LONG_NAME } });
}

/** Gives `booking` a long client name, title, location and address. */
export async function lengthenBookingText(backend, { id, clientId }) {
  await backend.callApi('staff', 'PATCH', `/clients/${clientId}`, {
    data: { company: 'Thiruvananthapuram Handloom Weavers’ Cooperative Society' },
  });
  await backend.callApi('staff', 'PATCH', `/bookings/${id}`, {
    data: {
      title: 'Thiruvananthapuram festive campaign, print, digital and outdoor',
      locationName: 'Padmanabhaswamy temple courtyard, east gate',
      address: 'West Nada, Fort, East Fort, Pazhavangadi, Thiruvananthapuram, Kerala 695023',
    },
  });
}
