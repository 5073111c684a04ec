// The expected access rules, written out apart from the code that enforces them.
import { randomUUID } from 'node:crypto';

export const ALL = ['owner', 'admin', 'member', 'sponsor'];
const CREW = ['owner', 'admin', 'member'];
const MANAGERS = ['owner', 'admin'];
const OWNER = ['owner'];

export const PUBLIC_OPERATIONS = [
  'addFirstMembership',
  'beginPasskeySignIn',
  'deleteAccountWithoutTeam',
  'finishPasskeySignIn',
  'getAndroidAssociation',
  'getAppleAssociation',
  'getFile',
  'getHealth',
  'handleOAuthCallback',
  'refreshSignIn',
  'requestPasswordReset',
  'resetPassword',
  'signIn',
  'signUp',
];

const createTarget = (name, body) => (ids) => ({ params: { id: ids[name] }, body });

/**
 * `roles` may call the operation. `getTarget(ids)` builds a request that names another team's
 * records; every operation with a path parameter or an ID in its body needs one. `isEmpty(body)`
 * replaces the expected 404 for a batch operation.
 */
export const OPERATION_RULES = {
  signOut: { roles: ALL },
  changePassword: { roles: ALL },
  getAccount: { roles: ALL },
  deleteAccount: { roles: ALL },
  addMembership: { roles: ALL },
  switchMembership: { roles: ALL, getTarget: createTarget('member') },
  leaveTeam: { roles: ALL },
  listPasskeys: { roles: ALL },
  beginAddingPasskey: { roles: ALL },
  finishAddingPasskey: { roles: ALL, namesNoTeamRecord: true },
  removePasskey: { roles: ALL, getTarget: createTarget('passkey') },

  listInvites: { roles: MANAGERS },
  createInvite: { roles: MANAGERS },
  revokeInvite: { roles: MANAGERS, getTarget: ({ invite }) => ({ params: { code: invite } }) },
  removeMember: { roles: MANAGERS, getTarget: createTarget('member') },
  changeRole: { roles: MANAGERS, getTarget: createTarget('member', { role: 'admin' }) },
  transferOwnership: { roles: OWNER, getTarget: createTarget('member') },
  deleteTeam: { roles: OWNER },
  exportTeam: { roles: MANAGERS },
  getTier: { roles: CREW },
  purchaseTier: { roles: OWNER },
  restoreTier: { roles: OWNER },

  pullChanges: { roles: ALL },
  pushOps: { roles: ALL },
  appendChunk: {
    roles: CREW,
    getTarget: ({ upload }) => ({
      params: { id: upload },
      // The digest of the one byte "a".
      query: '?offset=0&sha256=ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb',
      body: Buffer.from('a'),
    }),
  },

  beginTelemetryUpload: {
    roles: CREW,
    getTarget: (ids) => ({ body: { telemetryFileId: ids.telemetryFile, sizeBytes: 1 } }),
  },
  processTelemetryFile: { roles: CREW, getTarget: createTarget('telemetryFile') },
  retryTelemetryFile: { roles: CREW, getTarget: createTarget('telemetryFile') },
  getLapTrace: {
    roles: CREW,
    getTarget: ({ telemetryFile, traceKey }) => ({ params: { id: telemetryFile, traceKey } }),
  },
  retrySummary: { roles: CREW, getTarget: createTarget('analysis') },
  getSeasonComparison: { roles: CREW, getTarget: ({ sessionIds }) => ({ body: { sessionIds } }) },

  getMediaLimits: { roles: CREW },
  beginMediaUpload: {
    roles: CREW,
    getTarget: (ids) => ({ body: { assetId: ids.mediaAsset, fileName: 'a.mp4', sizeBytes: 1 } }),
  },
  listMediaUrls: {
    roles: CREW,
    getTarget: (ids) => ({ body: { assetIds: [ids.mediaAsset] } }),
    isEmpty: (body) => body.assets.length === 0,
  },
  getMediaAsset: { roles: CREW, getTarget: createTarget('mediaAsset') },
  getMediaLevels: { roles: CREW, getTarget: createTarget('mediaAsset') },
  processMediaAsset: { roles: CREW, getTarget: createTarget('mediaAsset', {}) },
  cancelMediaProcessing: { roles: CREW, getTarget: createTarget('mediaAsset') },
  getLogo: { roles: ALL },
  // Its ID names a new upload of the caller's own team.
  beginLogoUpload: { roles: MANAGERS, namesNoTeamRecord: true },
  setLogo: { roles: MANAGERS, getTarget: ({ upload }) => ({ body: { id: upload } }) },
  removeLogo: { roles: MANAGERS },

  getNetworkAvailability: { roles: CREW },
  beginSocialLink: { roles: MANAGERS },
  listSocialLinkChoices: {
    roles: MANAGERS,
    getTarget: createTarget('socialLink', { ticket: randomUUID() }),
  },
  completeSocialLink: { roles: MANAGERS, getTarget: createTarget('socialLink', { remoteId: '1' }) },
  refreshSocialAccount: { roles: CREW, getTarget: createTarget('socialAccount') },
  unlinkSocialAccount: { roles: MANAGERS, getTarget: createTarget('socialAccount') },
  getPostRenditions: { roles: ALL, getTarget: createTarget('post') },
};

const byCrew = { create: CREW, update: CREW, delete: CREW };
const byManagers = { create: MANAGERS, update: MANAGERS, delete: MANAGERS };

/** The roles that may send each op at all. An entity's own rules may narrow that per record. */
export const ENTITY_RULES = {
  team: { update: MANAGERS },
  member: { update: ALL },
  car: byManagers,
  event: byManagers,
  session: byCrew,
  setupSheet: { ...byCrew, delete: MANAGERS },
  setupChange: {},
  safetySignOff: { create: CREW },
  setupField: { create: MANAGERS, update: MANAGERS },
  setupFieldVisibility: { create: MANAGERS, update: MANAGERS },
  telemetryFile: { create: CREW, delete: CREW },
  lap: { update: CREW },
  trackLayout: { update: CREW },
  analysis: {},
  debrief: { create: CREW, update: CREW },
  cornerRating: { create: CREW, update: CREW },
  cornerNote: byCrew,
  actionItem: byCrew,
  mediaAsset: byCrew,
  mediaOutput: {},
  clipMarker: byCrew,
  watermarkSettings: { create: MANAGERS, update: MANAGERS },
  socialAccount: {},
  post: byCrew,
  postIntent: { create: CREW },
  postReview: { create: ['sponsor'] },
  delivery: {},
  postEvent: {},
};

export const SPONSOR_ENTITIES = [
  'delivery',
  'member',
  'post',
  'postReview',
  'socialAccount',
  'team',
];
