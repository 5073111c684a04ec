import { randomUUID } from 'node:crypto';
import { assertPermission } from '@outlap/domain/access';
import { getEntity } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { createFakeTeam } from './fakeTeam';

const STATUS_BY_CODE = {
  unauthenticated: 401,
  membership_ended: 401,
  forbidden: 403,
  not_found: 404,
};

/**
 * The API in memory. `addRoute(method, pattern, handler)` adds or replaces an Express-style route,
 * whose handler takes `{ params, query, body, member, team }` and returns `{ status?, body }`.
 */
export function createFakeApi({ clock = Date } = {}) {
  const routes = [];
  const teamsByMemberId = new Map();
  const invitesByCode = new Map();

  function addRoute(method, pattern, handler, { isPublic = false } = {}) {
    const matcher = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    routes.unshift({ method, matcher, handler, isPublic });
  }

  function authenticate(token = '') {
    const memberId = token.split('.')[0];
    const team = teamsByMemberId.get(memberId);
    const record = team?.getRecord('member', memberId);
    if (!record?.isActive) {
      throw new DomainError(record ? 'membership_ended' : 'unauthenticated', 'token is not valid');
    }
    return { team, member: { id: memberId, teamId: team.id, role: record.role } };
  }

  function issueCredentials(memberId) {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()].map(
      (id) => `${memberId}.${id}`,
    );
    return { accessToken, refreshToken, member: authenticate(accessToken).member };
  }

  /** Stores a record as the server would, server-owned fields included, and returns it. */
  function seedRecord(team, entity, { id = randomUUID(), ...values }) {
    const { defaults, serverFields } = getEntity(entity);
    const now = new Date(clock.now()).toISOString();
    const initialValues = !team.getRecord(entity, id) && {
      ...defaults,
      ...serverFields,
      createdAt: now,
    };
    return team.writeRecord(entity, id, { ...initialValues, updatedAt: now, ...values });
  }

  function createTeam({ name = 'Test Racing', tier = 'pro' } = {}) {
    const team = createFakeTeam(randomUUID(), clock);
    seedRecord(team, 'team', { id: team.id, name, tier });
    return team;
  }

  /** Returns the new member's credentials. */
  function addMember(team, { role, displayName = `Test ${role}`, jobTitle = 'none' }) {
    const { id } = seedRecord(team, 'member', { role, displayName, jobTitle });
    teamsByMemberId.set(id, team);
    return issueCredentials(id);
  }

  function handleSignUp({ body: { teamName, inviteCode, displayName } }) {
    const { team, role } = invitesByCode.get(inviteCode) ?? {
      team: createTeam({ name: teamName, tier: 'free' }),
      role: 'owner',
    };
    return { status: 201, body: addMember(team, { role, displayName }) };
  }

  addRoute('POST', '/auth/signup', handleSignUp, { isPublic: true });
  addRoute(
    'POST',
    '/auth/refresh',
    ({ body }) => ({ body: issueCredentials(body.refreshToken.split('.')[0]) }),
    { isPublic: true },
  );
  addRoute('POST', '/auth/logout', () => ({ status: 204 }));
  addRoute('POST', '/invites', ({ member, team, body }) => {
    assertPermission(member, 'team:manage');
    const code = randomUUID();
    invitesByCode.set(code, { team, role: body.role });
    return { status: 201, body: { code } };
  });
  addRoute('POST', '/billing/purchase', ({ member, team, body: { tier } }) => {
    assertPermission(member, 'team:own');
    team.writeRecord('team', team.id, { tier });
    return { body: { tier } };
  });
  addRoute('GET', '/sync', ({ member, team, query }) => ({
    body: team.pullChanges(member, query.since),
  }));
  addRoute('POST', '/sync/ops', ({ member, team, body }) => {
    const response = team.pushOps(member, body.ops);
    const error = { code: 'conflict', message: 'an op is based on an older record' };
    return response.conflict ? { status: 409, body: { ...response, error } } : { body: response };
  });

  async function handleRequest({ method, path, query = {}, body, accessToken }) {
    try {
      const route = routes.find((entry) => entry.method === method && entry.matcher.test(path));
      if (!route) {
        throw new DomainError('not_found', `no route matches ${method} ${path}`);
      }
      const caller = route.isPublic ? {} : authenticate(accessToken);
      const params = path.match(route.matcher).groups;
      return { status: 200, ...(await route.handler({ ...caller, params, query, body })) };
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      return { status: error.status ?? STATUS_BY_CODE[error.code] ?? 422, body: { error } };
    }
  }

  /** An axios adapter. Bodies pass through JSON, as they do on a network. */
  async function httpAdapter({ method, url, params, data, headers }) {
    const { status, body } = await handleRequest({
      method: method.toUpperCase(),
      path: url,
      query: params,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      accessToken: headers.Authorization?.replace('Bearer ', ''),
    });
    return { status, data: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  }

  return { addRoute, createTeam, addMember, seedRecord, handleRequest, httpAdapter };
}
