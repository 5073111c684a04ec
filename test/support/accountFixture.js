import { createFakeFixture } from './renderApp';

/** A fake team whose API also answers the account queries, with no invites and no passkeys. */
export function createAccountFixture(teamOptions) {
  const fixture = createFakeFixture(teamOptions);
  const account = { email: 'mara@example.com', hasPassword: true, memberships: [] };
  fixture.api.addRoute('GET', '/account', () => ({ body: account }));
  fixture.api.addRoute('GET', '/invites', () => ({ body: { invites: [] } }));
  fixture.api.addRoute('GET', '/passkeys', () => ({ body: { passkeys: [] } }));
  return fixture;
}
