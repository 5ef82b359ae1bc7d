import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface Mail {
  to: string[];
  headers: string;
  body: string;
}

export interface MailRelay {
  url: string;
  inbox: Mail[];
  /** While true, it refuses every recipient by name. */
  refusing: boolean;
  close(): Promise<void>;
}

function decoded(headers: string, body: string): string {
  if (/encoding: base64/i.test(headers)) return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replace(/=([0-9A-F]{2})/g, '%$1'));
}

/** A real SMTP server on a free loopback port, which asks for a password. */
export async function startMailRelay(): Promise<MailRelay> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(relay.refusing ? new Error(`No mail for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const [headers = '', ...rest] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      relay.inbox.push({ to, headers, body: decoded(headers, rest.join('\r\n\r\n')) });
      done();
    },
  });
  // A server that is killed in a test leaves its connection broken.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const relay: MailRelay = {
    url: `smtp://app:p%40ss@127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    inbox: [],
    refusing: false,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return relay;
}

export function lastCode(relay: MailRelay, email: string): string | undefined {
  return relay.inbox.findLast(({ to }) => to.includes(email))?.body.match(/\d{6}/)?.[0];
}
