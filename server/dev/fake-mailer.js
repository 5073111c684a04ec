import { Router } from 'express';

/** Keeps sent mail in memory. `GET /dev/mail` lists it. */
export function createMailStandIn() {
  const messages = [];
  const mailer = { isConfigured: true, messages, send: async (message) => messages.push(message) };
  const router = Router().get('/dev/mail', (_request, response) => response.json(messages));
  return { overrides: { mailer }, router };
}
