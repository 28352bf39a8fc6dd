import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

// Drizzle maps a result cell by cell, at about 2 µs each without a JIT. The queries that run in
// every Save return their rows as one JSON text, which the engine parses natively.

type Fields = Record<string, Column | SQL>;

function toJsonValue(field: Column | SQL): Column | SQL {
  if (!is(field, Column)) return field;
  if (field.dataType === 'boolean') return sql`json(iif(${field}, 'true', 'false'))`;
  return field.dataType === 'json' ? sql`json(${field})` : field;
}

export function toJsonObject<Selection extends Fields>(
  fields: Selection,
): SQL<SelectResultFields<Selection>> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${key}, ${toJsonValue(field)}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/** An aggregate: the query returns one row, whose value is the array of all rows. */
export function toJsonRows<Selection extends Fields>(
  fields: Selection,
): SQL<SelectResultFields<Selection>[]> {
  return sql`json_group_array(${toJsonObject(fields)})`.mapWith(
    (text: string) => JSON.parse(text) as SelectResultFields<Selection>[],
  );
}
