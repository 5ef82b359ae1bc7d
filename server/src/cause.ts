/** Drizzle and `fetch` wrap the error that has the code. */
export function causeOf(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? error.cause : error;
}
