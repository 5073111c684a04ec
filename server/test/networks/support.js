import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import {
  createFakeMedia,
  injectFault,
  linkFakeAccount,
  listFakePosts,
  listFakeSteps,
} from '../../dev/networks/client.js';
import { publishPost } from '../../src/features/networks/service.js';

/** The tests call the clients themselves, so no job may use up an injected fault. */
export const API_ONLY = { environment: { PROCESS_ROLE: 'api' } };

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const CAPTION = 'P1 in qualifying 🏁 #27';
const MAX_CALL_COUNT = 20;

const VALID_OPTIONS = {
  youtube: { title: 'Pole lap', privacy: 'public', isMadeForKids: false },
  tiktok: { privacy: 'PUBLIC_TO_EVERYONE' },
};

const defaultMediaPromises = {};
export const getDefaultMedia = (kind) => (defaultMediaPromises[kind] ??= createFakeMedia(kind));

/** Stores a rendition. `sizeBytes` pads it with zeros. */
async function storeMedia({ storage }, teamId, { kind, bytes, sizeBytes }) {
  const key = `${teamId}/${randomUUID()}.${kind === 'image' ? 'jpg' : 'mp4'}`;
  const filePath = await storage.preparePath(key);
  await writeFile(filePath, bytes ?? (await getDefaultMedia(kind)));
  if (sizeBytes) {
    await truncate(filePath, sizeBytes);
  }
  return key;
}

/**
 * Links a new fake account and returns one delivery to it, driven as the publishing worker does.
 * `config` and `settings` replace values of the server's config and network settings.
 */
export async function createDelivery(server, network, setup = {}) {
  const { kind = 'video', caption = CAPTION, durationSec = 3 } = setup;
  const owner = setup.owner ?? (await server.createOwner());
  const account = setup.account ?? (await linkFakeAccount(owner, network, setup.consent));
  const { teamId } = owner.member;
  const key = await storeMedia(server.context, teamId, { ...setup, kind });
  const options = { ...VALID_OPTIONS[network], ...setup.options };

  const delivery = {
    owner,
    account,
    content: { caption, options, media: { key, kind, durationSec } },
    context: {
      ...server.context,
      config: { ...server.context.config, ...setup.config },
      networkSettings: { ...server.context.networkSettings, ...setup.settings },
    },
    checkpoint: null,
    saveCheckpoint: async (values) => (delivery.checkpoint = JSON.parse(JSON.stringify(values))),

    /** Calls the client once. */
    advance() {
      const { context, content, checkpoint, saveCheckpoint } = delivery;
      const request = { teamId, network, content, checkpoint, saveCheckpoint };
      return publishPost(context, { ...request, isAccountAllowed: () => true });
    },

    /** Calls the client until it returns a terminal state, and again after `retriedKinds` errors. */
    async complete(retriedKinds = []) {
      for (let callCount = 0; callCount < MAX_CALL_COUNT; callCount += 1) {
        const result = await delivery.advance().catch((error) => {
          if (!retriedKinds.includes(error.kind)) {
            throw error;
          }
        });
        if (result && result.state !== 'processing') {
          return result;
        }
      }
      throw new Error(`the delivery did not end within ${MAX_CALL_COUNT} calls`);
    },

    injectFault: (fault) => injectFault(server.url, account, fault),
    listPosts: () => listFakePosts(server.url, account),
    listSteps: () => listFakeSteps(server.url, account),
    countSteps: async (name) => (await delivery.listSteps()).filter((step) => step === name).length,
    getAccount: () => owner.getRecord('socialAccount', account.id),
  };
  return delivery;
}
