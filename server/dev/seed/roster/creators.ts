import type { SeedModel } from './seed-model.js';

export const CREATORS: SeedModel[] = [
  {
    directoryName: 'woman-12',
    profile: {
      displayName: 'Aditi Rathore',
      division: 'creators',
      heightCm: 167,
      hair: 'Dark brown',
      eyes: 'Brown',
      city: 'Jaipur',
      instagram: 'aditi.drapes',
      bio: 'Aditi films one saree drape a week with the weavers who made the cloth. She writes, styles and edits her own brand work.',
    },
  },
  {
    directoryName: 'woman-13',
    profile: {
      displayName: 'Mira Lalnunmawii',
      division: 'creators',
      heightCm: 165,
      bustCm: 80,
      waistCm: 62,
      hipsCm: 87,
      shoeEu: 36.5,
      hair: 'Black',
      eyes: 'Dark brown',
      city: 'Aizawl',
      instagram: 'mira.in.layers',
      bio: 'Thrift, street style and skincare from the North East, for an audience that asks where every piece came from.',
    },
  },
  {
    directoryName: 'man-08',
    profile: {
      displayName: 'Neil Mukherjee',
      division: 'creators',
      heightCm: 178,
      shoeEu: 42,
      hair: 'Dark brown',
      eyes: 'Brown',
      city: 'Kolkata',
      instagram: 'neil.wears',
      bio: 'Neil makes short films about tailors, shoemakers and how to dress for forty degrees.',
    },
  },
];
