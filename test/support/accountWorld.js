import { createFakeWorld } from './renderApp';

/** A fake team whose API also answers the account queries, with no invites and no passkeys. */
export function createAccountWorld(teamOptions) {
  const world = createFakeWorld(teamOptions);
  const account = { email: 'mara@example.com', hasPassword: true, memberships: [] };
  world.api.addRoute('GET', '/account', () => ({ body: account }));
  world.api.addRoute('GET', '/invites', () => ({ body: { invites: [] } }));
  world.api.addRoute('GET', '/passkeys', () => ({ body: { passkeys: [] } }));
  return world;
}
