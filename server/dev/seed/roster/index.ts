import { CREATORS } from './creators.js';
import { MEN } from './men.js';
import { NEW_FACES } from './new-faces.js';
import type { SeedModel } from './seed-model.js';
import { TALENT } from './talent.js';
import { WOMEN } from './women.js';

/** The model that the talent login is linked to. */
export const TALENT_MODEL_NAME = 'Meher Sethi';

export const SEED_MODELS: SeedModel[] = [...WOMEN, ...MEN, ...TALENT, ...CREATORS, ...NEW_FACES];
