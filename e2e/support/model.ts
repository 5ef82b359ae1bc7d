import { createServer } from 'node:http';
import { listen } from './server';

export const REFLECTION =
  'It sounds as if today asked more of you than you had to give. That tiredness is not a failing. ' +
  'The passage reminds you that a feeling can be seen and then set down. You may rest now.';
const PRACTICE = 'Sit by a window for five minutes, and let each breath out be a little longer.';

/** Speaks as an operator's llama-server does, counts its calls, and can be made to fail or wait. */
export async function startModel() {
  const model = { url: '', calls: 0, status: 200, gate: Promise.resolve(), stop: () => {} };
  const server = createServer(async (request, response) => {
    request.resume();
    model.calls += 1;
    await model.gate;
    const content = JSON.stringify({ crisis: false, reflection: REFLECTION, practice: PRACTICE });
    response.writeHead(model.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ choices: [{ message: { content }, finish_reason: 'stop' }] }));
  });
  model.url = `http://127.0.0.1:${await listen(server)}`;
  model.stop = () => server.close().closeAllConnections();
  return model;
}
