import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const DRAFT = {
  crisis: false,
  reflection: 'It sounds as if the days have been long, and the nights have not given you rest.',
  practice: 'Put your work away for five minutes and notice the breath as it comes and goes.',
};

/** Stands where the operator's llama-server would, and behaves as a test tells it to. */
export class ModelServer {
  calls = 0;
  behaviour: 'answer' | 'hang' | 'crash' | 'fail' = 'answer';
  private readonly hanging: ServerResponse[] = [];
  private readonly server = createServer((request, response) => {
    this.calls += 1;
    request.resume();
    if (this.behaviour === 'crash') response.destroy();
    else if (this.behaviour === 'fail') response.writeHead(500).end();
    else this.hanging.push(response);
    if (this.behaviour === 'answer') this.recover();
  });

  /** Resolves to the value for SAGE. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v1`;
  }

  /** Answers those who are waiting, and all who come later. */
  recover(): void {
    this.behaviour = 'answer';
    const completion = { choices: [{ message: { content: JSON.stringify(DRAFT) } }] };
    for (const response of this.hanging.splice(0)) response.end(JSON.stringify(completion));
  }

  close(): void {
    this.server.close().closeAllConnections();
  }
}
