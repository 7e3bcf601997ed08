import type { Dependencies } from '../../src/dependencies.js';
import { computeCheckCharacter } from '../../src/modules/clients/gstin.js';
import type { ClientInput } from '../../src/modules/clients/schemas.js';
import { createClient } from '../../src/modules/clients/service.js';

function buildGstin(payload: string): string {
  return payload + computeCheckCharacter(payload);
}

const SEED_CLIENTS: ClientInput[] = [
  {
    company: 'Studio Neel',
    contactName: 'Ananya Kapoor',
    email: 'ananya@studioneel.test',
    phone: '+919876543210',
    gstin: buildGstin('08AAZFS0001N1Z'),
    notes:
      'Books the festive campaign every year. Covers travel and stay, and pays within 30 days.',
  },
  {
    company: 'Loom Denim',
    contactName: 'Rohan Bhatia',
    email: 'rohan@loomdenim.test',
    phone: '+919876500121',
    gstin: buildGstin('29AAZCL0002D1Z'),
    notes: 'E-commerce days run to 60 looks. Ask for a purchase order before confirming.',
  },
  {
    company: 'Ambar Jewels',
    contactName: 'Farah Contractor',
    email: 'farah@ambarjewels.test',
    phone: '+919876500232',
    gstin: buildGstin('27AAZCA0003J1Z'),
    notes: 'Needs pierced ears and bare nails. Photo ID is checked at the studio door.',
  },
  {
    company: 'Kora Handloom',
    contactName: 'Lakshmi Narayanan',
    email: 'lakshmi@korahandloom.test',
    phone: '+919876500343',
    gstin: buildGstin('33AAZFK0004H1Z'),
  },
  {
    company: 'Monsoon Magazine',
    contactName: 'Ishaan Dutta',
    email: 'ishaan@monsoonmag.test',
    phone: '+919876500454',
    notes: 'Editorial rate. Credits the agency in print and online.',
  },
  {
    company: 'Tulsi Botanicals',
    contactName: 'Nandini Hegde',
    email: 'nandini@tulsibotanicals.test',
    phone: '+919876500565',
    gstin: buildGstin('29AAZCT0005B1Z'),
  },
  {
    company: 'Bandra Picture Company',
    contactName: 'Zubin Mistry',
    email: 'zubin@bandrapictures.test',
    phone: '+919876500676',
    gstin: buildGstin('27AAZCB0006P1Z'),
  },
  {
    company: 'Maison Céleste',
    contactName: 'Camille Roux',
    email: 'camille@maisonceleste.test',
    phone: '+33199001234',
    notes: 'Based in Paris. Call after 1 pm India time.',
  },
];

export async function seedClients({ database }: Dependencies): Promise<void> {
  for (const client of SEED_CLIENTS) await createClient(database, client);
}
