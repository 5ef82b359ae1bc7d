import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { Worry } from '../../src/sage/sage';
import type { Brief } from '../../src/sage/writers/writer';

export const SOUND = {
  crisis: false,
  reflection: 'It sounds like a long week. No wonder you feel tired. You can rest for a moment.',
  practice: 'Take ten slow breaths by an open window.',
};

export function worry(changes: Partial<Worry> = {}): Worry {
  const input = 'It has been a very long week at work.';
  return {
    guideId: 'laozi',
    language: 'en',
    input,
    mood: 2,
    dateKey: '2027-03-14',
    recentPassageIds: [],
    ...changes,
  };
}

export function brief(changes: Partial<Brief> = {}): Brief {
  return {
    guideId: 'buddha',
    language: 'en',
    ownWords: 'It has been a very long week at work.',
    mood: 2,
    passage: {
      id: 'buddha-81',
      guideId: 'buddha',
      sourceRef: 'v. 81',
      tags: ['anxiety'],
      textByLocale: { en: 'A solid rock is not shaken by the wind, however hard it blows.' },
    },
    ...changes,
  };
}

/** A loopback server for the length of one test. Resolves to its address. */
export async function serve(
  handle: (request: IncomingMessage, response: ServerResponse, body: string) => void,
): Promise<string> {
  const server = createServer((request, response) => {
    void text(request).then((body) => handle(request, response, body));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
