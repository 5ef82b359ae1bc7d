import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { LocalPlay } from './local-play';
import { LocalSignIn } from './local-sign-in';

export interface LocalVendors {
  /** The settings that point a server in demo mode here. */
  env: Record<string, string>;
  signIn: LocalSignIn;
  play: LocalPlay;
  /** While true, every call gets 503. */
  down: boolean;
  close(): Promise<void>;
}

/** Stands in for Apple and Google on a free loopback port, for the server at `publicUrl`. */
export async function startLocalVendors(
  publicUrl: string,
  now = (): Date => new Date(),
): Promise<LocalVendors> {
  const signIn = new LocalSignIn(`${publicUrl}/auth/return`, now);
  const play = new LocalPlay(now);
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formBody);
  server.addHook('onRequest', async (_request, reply) => {
    if (vendors.down) await reply.code(503).send();
  });
  signIn.addRoutes(server);
  play.addRoutes(server);
  const url = await server.listen({ port: 0, host: '127.0.0.1' });
  const vendors: LocalVendors = {
    env: { PUBLIC_URL: publicUrl, VENDOR_STAND_IN_URL: url, ...signIn.env, ...play.env },
    signIn,
    play,
    down: false,
    close: () => server.close(),
  };
  return vendors;
}
