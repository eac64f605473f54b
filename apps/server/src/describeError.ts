import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const UNDEFINED_TABLE = '42P01';

/** One plain line. It leaves out a failed query's parameters, which can hold a secret id. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE) {
    return 'The database lacks its tables. Run the migrate command first.';
  }
  return error instanceof Error ? error.message : String(error);
}
