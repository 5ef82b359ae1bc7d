import { DrizzleQueryError } from 'drizzle-orm/errors';

/** Something the operator must put right. It is shown as one plain line, without a stack. */
export class SetupError extends Error {}

/** Runs a start-up step, and blames its failure on the setting that it depends on. */
export async function blaming<T>(setting: string, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof SetupError || !(error instanceof Error)) throw error;
    // A failed query's own message is its SQL, and a refused connection has only a code.
    const cause = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
    throw new SetupError(`${setting}: ${cause.message || ('code' in cause && cause.code)}`);
  }
}
