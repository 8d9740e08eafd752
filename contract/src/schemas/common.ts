import { Type, type Static, type TSchema, type TStringOptions } from 'typebox';

export function buildNullableSchema<Schema extends TSchema>(schema: Schema) {
  return Type.Union([schema, Type.Null()]);
}

/** Text typed by a user. PostgreSQL cannot store the NUL character. */
export function buildTextSchema(options: TStringOptions) {
  return Type.String({ ...options, pattern: '^[^\\u0000]*$' });
}

export const IdSchema = Type.String({ pattern: '^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$' });
export const IdParamsSchema = Type.Object({ id: IdSchema });

// The patterns exclude RFC 3339 values that JavaScript or PostgreSQL cannot parse.
export const LocalDateSchema = Type.String({ format: 'date', pattern: '^[12]' });
export const TimestampSchema = Type.String({
  format: 'date-time',
  pattern: '^[12][\\d-]{9}T\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-](0\\d|1[0-4]):\\d\\d)$',
});

export const EmptyResponseSchema = Type.Object({});
export const ErrorResponseSchema = Type.Object({ code: Type.String(), message: Type.String() });

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = Static<typeof LocalDateSchema>;
export type ErrorResponse = Static<typeof ErrorResponseSchema>;
