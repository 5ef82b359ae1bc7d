import { z } from 'zod';
import { PROVIDERS } from './auth';

const providerSetupSchema = z.object({
  provider: z.enum(PROVIDERS),
  clientId: z.string(),
  authorizationEndpoint: z.url(),
  redirectUri: z.url(),
});
export type ProviderSetup = z.infer<typeof providerSetupSchema>;

/** The reply of `GET /service`: what the app needs to know about this server. */
export const serviceSchema = z.object({
  demo: z.boolean(),
  /** Demo mode without a mail relay prints sign-in codes in the server's terminal. */
  printsCodes: z.boolean(),
  answerTimeLimitMs: z.int(),
  providers: z.array(providerSetupSchema),
});
export type Service = z.infer<typeof serviceSchema>;

/** The reply of `GET /health`. */
export const healthSchema = z.object({ sage: z.enum(['local', 'remote', 'stand-in']) });
