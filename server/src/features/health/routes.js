import { Router } from 'express';

export function createRouter({ database }) {
  return Router().get('/health', async (_request, response) => {
    await database.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
