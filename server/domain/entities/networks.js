import { defineEntity } from './define-entity.js';

/** A team's account on one network. Only the server writes it, and it never holds a token. */
const socialAccount = defineEntity({
  name: 'socialAccount',
  table: 'social_accounts',
  serverFields: {
    network: null,
    remoteId: null,
    displayName: null,
    handle: null,
    profileUrl: null,
    status: 'linked',
    relinkAt: null,
    capabilities: {},
  },
  projectForSponsor: ({ id, version, network, displayName, handle }) => ({
    id,
    version,
    network,
    displayName,
    handle,
  }),
});

export const networkEntities = [socialAccount];
