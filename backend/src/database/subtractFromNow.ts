import { sql, type RawBuilder } from 'kysely';

/** Builds a past time from the database's clock, which all API instances share. */
export function subtractFromNow(
  amount: number,
  unit: 'seconds' | 'minutes' | 'hours' | 'days',
): RawBuilder<Date> {
  return sql`now() - interval ${sql.lit(`${amount} ${unit}`)}`;
}
