import { sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';

type JsonValue<Value> = Value extends Date ? string : Value;

type JsonObject<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends Column
    ? JsonValue<GetColumnData<Fields[Key]>>
    : Fields[Key] extends SQL<infer Value>
      ? Value
      : never;
};

/** Selects `fields` as one JSON value, which decodes several times faster than separate columns. */
export function buildJsonObject<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<JsonObject<Fields>> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${field}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
