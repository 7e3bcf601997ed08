import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { models } from '../models/table.js';

/** A model is listed from the deletion of their account until they accept a new invitation. */
export const nameOnlyModels = pgTable('name_only_models', {
  modelId: uuid()
    .primaryKey()
    .references(() => models.id),
});
