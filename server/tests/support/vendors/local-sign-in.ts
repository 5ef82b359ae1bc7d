import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Provider, ProviderProof } from '@daily-wisdom/core/contracts/auth';

export type Form = Record<string, string>;

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
export const CLIENT_IDS = { apple: 'com.example.wisdom.web', google: 'wisdom.example-client' };
const AUTHORIZE_PATHS = { apple: '/auth/authorize', google: '/o/oauth2/v2/auth' };
const RESPONSE_TYPES = { apple: 'code id_token', google: 'id_token' };
const DECLINED = { apple: 'user_cancelled_authorize', google: 'access_denied' };
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

function page(form: string): string {
  return `<!doctype html><html lang="en"><title>Local provider</title>${form}</html>`;
}

function hidden(fields: Form): string {
  const safe = (text: string) => text.replace(/[&"<]/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${safe(name)}" value="${safe(value)}">`)
    .join('');
}

/** Apple's and Google's sign-in, with keys of its own. An email address serves as the person. */
export class LocalSignIn {
  /** The refresh tokens that Apple has issued and not revoked, each with its person. */
  readonly refreshTokens = new Map<string, string>();
  private readonly codes = new Map<string, string>();
  private readonly clientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly keys = {
    apple: generateKeyPairSync('rsa', { modulusLength: 2048 }),
    google: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  };

  readonly env = {
    APPLE_SERVICES_ID: CLIENT_IDS.apple,
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_KEY_ID: KEY_ID,
    APPLE_PRIVATE_KEY: this.clientKey.privateKey
      .export({ type: 'pkcs8', format: 'pem' })
      .toString(),
    GOOGLE_CLIENT_ID: CLIENT_IDS.google,
  };

  constructor(
    private readonly redirectUri: string,
    private readonly now: () => Date,
  ) {}

  idToken(provider: Provider, claims: JWTPayload): Promise<string> {
    const iat = Math.floor(this.now().getTime() / 1000);
    const usual = { iss: ISSUERS[provider], aud: CLIENT_IDS[provider], iat, exp: iat + 600 };
    return new SignJWT({ ...usual, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(this.keys[provider].privateKey);
  }

  /** What the app holds once this person has signed in. `claims` replace the usual ones. */
  async proof(provider: Provider, email: string, claims: JWTPayload = {}): Promise<ProviderProof> {
    const nonce = randomUUID();
    const hash = createHash('sha256').update(nonce).digest('hex');
    const { id_token, code } = await this.approve(provider, email, { nonce: hash, ...claims });
    return { idToken: id_token, nonce, authorizationCode: code };
  }

  private async approve(provider: Provider, email: string, claims: JWTPayload) {
    const sub = claims.sub ?? createHash('sha256').update(`${provider} ${email}`).digest('hex');
    if (provider === 'google') {
      const person = { sub, email, email_verified: true, hd: email.split('@')[1] };
      return { id_token: await this.idToken(provider, { ...person, ...claims }) };
    }
    const code = randomUUID();
    this.codes.set(code, sub);
    const person = { sub, email, email_verified: 'true' };
    return { id_token: await this.idToken(provider, { ...person, ...claims }), code };
  }

  private async isClient({ client_id, client_secret = '' }: Form): Promise<boolean> {
    const rules = { issuer: TEAM_ID, subject: CLIENT_IDS.apple, audience: ISSUERS.apple };
    return jwtVerify(client_secret, this.clientKey.publicKey, {
      ...rules,
      requiredClaims: ['iat', 'exp'],
      currentDate: this.now(),
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === KEY_ID && client_id === CLIENT_IDS.apple,
      () => false,
    );
  }

  private addPages(server: FastifyInstance, provider: Provider): void {
    server.get<{ Querystring: Form }>(AUTHORIZE_PATHS[provider], ({ query }, reply) => {
      const { state = '', nonce = '' } = query;
      const wellAsked =
        query.client_id === CLIENT_IDS[provider] &&
        query.redirect_uri === this.redirectUri &&
        query.response_type === RESPONSE_TYPES[provider] &&
        query.response_mode === 'form_post' &&
        nonce !== '';
      if (!wellAsked) return reply.code(400).send({ error: 'invalid_request' });
      return reply.type('text/html').send(
        page(`<form method="post">${hidden({ state, nonce })}
          <label>Email <input name="email"></label>
          <button>Continue</button> <button name="cancel" value="yes">Cancel</button></form>`),
      );
    });

    server.post<{ Body: Form }>(AUTHORIZE_PATHS[provider], async ({ body }, reply) => {
      const { state = '', nonce, email = '', cancel } = body;
      const result = cancel
        ? { error: DECLINED[provider] }
        : await this.approve(provider, email, { nonce });
      return reply.type('text/html').send(
        page(`<form method="post" action="${this.redirectUri}">${hidden({ state, ...result } as Form)}
          </form><script>document.forms[0].submit()</script>`),
      );
    });
  }

  addRoutes(server: FastifyInstance): void {
    const keysOf = (provider: Provider) => ({
      keys: [{ ...this.keys[provider].publicKey.export({ format: 'jwk' }), kid: 'current' }],
    });
    server.get('/auth/keys', () => keysOf('apple'));
    server.get('/oauth2/v3/certs', () => keysOf('google'));
    this.addPages(server, 'apple');
    this.addPages(server, 'google');

    server.post<{ Body: Form }>('/auth/token', async ({ body }, reply) => {
      if (!(await this.isClient(body))) return reply.code(400).send({ error: 'invalid_client' });
      const { code = '', grant_type, redirect_uri } = body;
      const sub = this.codes.get(code);
      if (!sub || grant_type !== 'authorization_code' || redirect_uri !== this.redirectUri) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      this.codes.delete(code);
      const refresh_token = randomUUID();
      this.refreshTokens.set(refresh_token, sub);
      return { refresh_token, id_token: await this.idToken('apple', { sub }) };
    });

    server.post<{ Body: Form }>('/auth/revoke', async ({ body }, reply) => {
      if (!(await this.isClient(body))) return reply.code(400).send({ error: 'invalid_client' });
      this.refreshTokens.delete(body.token ?? '');
      return reply.send();
    });
  }
}
