import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import type { PlaySubscription } from '../../../src/features/billing/play-api';
import type { Form } from './local-sign-in';

const PACKAGE = 'com.example.wisdom';
const READER = 'reader@wisdom.example.com';

/** The part of the Google Play Developer API that the server calls. */
export class LocalPlay {
  /** By purchase token. Tests change these as Google would. */
  readonly subscriptions = new Map<string, PlaySubscription>();
  refusesAcknowledgement = false;
  private readonly accessToken = randomUUID();
  private readonly key = generateKeyPairSync('rsa', { modulusLength: 2048 });

  readonly env = {
    PLAY_PACKAGE_NAME: PACKAGE,
    PLAY_PUSH_ACCOUNT: 'push@wisdom.example.com',
    PLAY_SERVICE_ACCOUNT: JSON.stringify({
      client_email: READER,
      private_key: this.key.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),
  };

  constructor(private readonly now: () => Date) {}

  addRoutes(server: FastifyInstance): void {
    server.post<{ Body: Form }>('/token', async ({ body }, reply) => {
      const signed = await jwtVerify(body.assertion ?? '', this.key.publicKey, {
        issuer: READER,
        audience: 'https://oauth2.googleapis.com/token',
        currentDate: this.now(),
      }).catch(() => null);
      const granted =
        body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        signed?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!granted) return reply.code(400).send({ error: 'invalid_grant' });
      return { access_token: this.accessToken, expires_in: 3599, token_type: 'Bearer' };
    });

    server.register(
      async (api) => {
        api.addHook('onRequest', async ({ headers }, reply) => {
          if (headers.authorization !== `Bearer ${this.accessToken}`) await reply.code(401).send();
        });
        api.get<{ Params: { token: string } }>(
          '/subscriptionsv2/tokens/:token',
          ({ params }, reply) => {
            const found = this.subscriptions.get(params.token);
            return (
              found ?? reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } })
            );
          },
        );
        api.post<{ Params: { productId: string; call: string } }>(
          '/subscriptions/:productId/tokens/:call',
          ({ params }, reply) => {
            const [token = '', verb] = params.call.split(':');
            const found = this.subscriptions.get(token);
            const sold = found?.lineItems.some(({ productId }) => productId === params.productId);
            if (!found || !sold || verb !== 'acknowledge') return reply.code(400).send();
            if (this.refusesAcknowledgement) return reply.code(503).send();
            found.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
            return reply.code(204).send();
          },
        );
      },
      { prefix: `/androidpublisher/v3/applications/${PACKAGE}/purchases` },
    );
  }
}
