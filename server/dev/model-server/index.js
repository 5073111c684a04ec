// A fake OpenAI-compatible model server. It is no language model, so the dev server never uses it
// by itself: a test points LLM_BASE_URL at it.
import { once } from 'node:events';
import express from 'express';

function writeFakeSummary([{ cornerNumber, timeLostSec }]) {
  return `Fake model text: Turn ${cornerNumber} costs ${timeLostSec} s a lap.`;
}

const sendText = (response, content) =>
  response.json({ choices: [{ message: { role: 'assistant', content }, finish_reason: 'stop' }] });

const BEHAVIORS = {
  grounded: (response, findings) => sendText(response, writeFakeSummary(findings)),
  inventedNumber: (response, findings) =>
    sendText(response, `${writeFakeSummary(findings)} Brake 987 m later.`),
  unavailable: (response) => response.status(503).json({ error: { message: 'Loading model' } }),
  malformed: (response) => response.json({ choices: [] }),
  unresponsive: () => {},
};

/** Listens on loopback. `setBehavior` takes a key of BEHAVIORS, and `requests` lists the calls. */
export async function startFakeModelServer() {
  const requests = [];
  let behavior = 'grounded';
  const httpServer = express()
    .post('/v1/chat/completions', express.json(), ({ body, headers }, response) => {
      requests.push({ body, authorization: headers.authorization });
      BEHAVIORS[behavior](response, JSON.parse(body.messages.at(-1).content));
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}/v1`,
    requests,
    setBehavior: (name) => (behavior = name),
    stop() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  };
}
