/** Something the operator must put right. It is shown as one plain line, without a stack. */
export class SetupError extends Error {}

/** Runs a start-up step, and blames its failure on the setting that it depends on. */
export async function blaming<T>(setting: string, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof SetupError || !(error instanceof Error)) throw error;
    const cause = error.cause instanceof Error ? error.cause : error;
    throw new SetupError(`${setting}: ${cause.message || ('code' in cause && cause.code)}`);
  }
}
