// A team in memory that runs the real sync rules and the real state machine, without a server.
import { randomUUID } from 'node:crypto';
import { getEntity } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { NETWORKS } from '@outlap/domain/networks';
import { attemptTransition } from '@outlap/domain/posts';
import { applyOp, evaluateOp, parseOp } from '@outlap/domain/sync';
import { createPostPayload } from '../../dev/post-client.js';

export const START_TIME = '2027-05-16T12:00:00.000Z';
export const POST_TIME = '2027-05-16T17:00:00.000Z';

const MEMBER_ROLES = {
  admin: 'admin',
  author: 'member',
  sponsor: 'sponsor',
  otherSponsor: 'sponsor',
};
const VIDEO = { kind: 'video', width: 1920, height: 1080, durationSec: 22, hasWatermark: true };

const createAccount = (network, name) => ({ network, remoteId: `id-${name}`, displayName: name });

function createMemoryTeam({ tier = 'plus' } = {}) {
  const recordsByKey = new Map();
  const postId = randomUUID();
  const accountsByNetwork = Object.fromEntries(
    NETWORKS.map((network) => [network, createAccount(network, 'First')]),
  );
  let now = START_TIME;

  const getRecord = (entity, id) => recordsByKey.get(`${entity}/${id}`);
  const createContext = (member) => ({ member, tier, now, getRecord, isDeleted: () => false });
  const listRecords = (entity) =>
    [...recordsByKey].filter(([key]) => key.startsWith(`${entity}/`)).map(([, record]) => record);

  function writeRecord(entity, id, values) {
    const record = { ...getEntity(entity).serverFields, ...getRecord(entity, id), ...values, id };
    recordsByKey.set(`${entity}/${id}`, record);
    return record;
  }

  const memberIds = Object.fromEntries(
    Object.entries(MEMBER_ROLES).map(([name, role]) => [
      name,
      writeRecord('member', randomUUID(), { role }).id,
    ]),
  );
  const asset = writeRecord('mediaAsset', randomUUID(), { name: 'Pit stop' });
  const addOutput = (values) =>
    writeRecord('mediaOutput', randomUUID(), { ...VIDEO, assetId: asset.id, ...values }).id;

  /** Returns the code of the error that rejects the op, or undefined once it is applied. */
  function sendOp(memberName, op, entity, entityId, payload) {
    const context = createContext(getRecord('member', memberIds[memberName]));
    try {
      const parsedOp = parseOp({ op, entity, entityId, payload }, context.member);
      evaluateOp(parsedOp, context);
      for (const write of applyOp(parsedOp, context)) {
        recordsByKey.set(`${write.entity}/${write.id}`, write.record ?? undefined);
      }
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      return error.code;
    }
  }

  const getPost = () => getRecord('post', postId);
  const sendAttestation = (entity, memberName, fields) =>
    sendOp(memberName, 'create', entity, randomUUID(), {
      postId,
      contentVersion: getPost().contentVersion,
      ...fields,
    });

  /** Runs a command of the server. One that the post's state refuses does nothing. */
  function runCommand(type, fields) {
    const accounts = Object.values(accountsByNetwork);
    const command = { type, contentVersion: getPost().contentVersion, accounts, ...fields };
    for (const { entity, id, values } of attemptTransition(getPost(), command, createContext())) {
      writeRecord(entity, id, values);
    }
  }

  return {
    memberIds,
    addOutput,
    getPost,
    getRecord,
    listRecords,
    runCommand,
    getAccount: (network) => accountsByNetwork[network],
    linkAccount(network, name) {
      accountsByNetwork[network] = createAccount(network, name);
      runCommand('changeAccount', { account: accountsByNetwork[network] });
    },
    getTime: () => now,
    setTime: (time) => (now = time),
    updateMember: (name, values) => writeRecord('member', memberIds[name], values),
    listEventTypes: () => listRecords('postEvent').map((event) => event.type),
    createPost({ needsApproval = true, ...fields } = {}) {
      const sponsor = needsApproval ? { member: { id: memberIds.sponsor } } : undefined;
      const payload = createPostPayload(
        { ...asset, outputId: addOutput() },
        { sponsor, ...fields },
      );
      return sendOp('author', 'create', 'post', postId, payload);
    },
    updatePost: (values, memberName = 'author') =>
      sendOp(memberName, 'update', 'post', postId, values),
    deletePost: () => sendOp('author', 'delete', 'post', postId),
    sendIntent: (type, fields, memberName = 'author') =>
      sendAttestation('postIntent', memberName, { type, ...fields }),
    reviewPost: (decision, fields, memberName = 'sponsor') =>
      sendAttestation('postReview', memberName, { decision, ...fields }),
    recordDelivery: (network, state) =>
      runCommand('recordDelivery', { network, values: { state } }),
  };
}

export function createTeamWithDraft({ tier, ...fields } = {}) {
  const team = createMemoryTeam({ tier });
  team.createPost(fields);
  return team;
}

export function createTeamAwaitingApproval({ scheduledAt = POST_TIME, ...options } = {}) {
  const team = createTeamWithDraft(options);
  team.sendIntent('requestApproval', { scheduledAt });
  team.runCommand('completeMedia');
  return team;
}

export function createTeamWithApprovedPost(options) {
  const team = createTeamAwaitingApproval(options);
  team.reviewPost('approve');
  return team;
}

/** An approved post whose deliveries have ended in `statesByNetwork`. */
export function createTeamWithDeliveries(statesByNetwork) {
  const networks = Object.keys(statesByNetwork);
  const team = createTeamWithApprovedPost({ networks, scheduledAt: null });
  team.runCommand('check');
  networks.forEach((network) => team.recordDelivery(network, statesByNetwork[network]));
  return team;
}
