import { describeNetworkError, NETWORK_LABELS } from '@outlap/domain/networks';
import { formatDay } from '../../utils/format';

const EXPIRY_WARNING_MS = 14 * 24 * 3_600_000;
const PHOTO_PULLING_NETWORKS = ['instagram', 'tiktok'];

const REQUIREMENTS = {
  youtube: 'Post videos and Shorts to the team’s channel.',
  instagram: 'Post Reels and photos. Needs a professional account connected to a Facebook Page.',
  facebook: 'Post videos and photos to a Page that you manage.',
  tiktok: 'Post videos and photos, or send them to the TikTok inbox as drafts.',
};

function describeLinkedAccount({ network, capabilities }, availability) {
  const label = NETWORK_LABELS[network];
  const badge = { label: 'Linked', tone: 'success', icon: 'checkmark' };
  if (capabilities.blockCode) {
    const message = describeNetworkError({ network, code: capabilities.blockCode });
    return {
      badge: { label: 'Can’t post', tone: 'warning', icon: 'pause-circle-outline' },
      message,
    };
  }
  if (PHOTO_PULLING_NETWORKS.includes(network) && availability?.isMediaUrlPublic === false) {
    const message = `Videos only: ${label} can’t download photos, because your server has no public address.`;
    return { badge, message };
  }
  if (capabilities.canPostDirectly === false) {
    return {
      badge,
      message: `Posts arrive as drafts in the ${label} inbox, and you post them there.`,
    };
  }
  return { badge };
}

/**
 * Returns what a network's card shows: `{ badge, message?, stripe?, linkLabel? }`. `availability`
 * is undefined until the server has answered.
 */
export function describeAccountStatus({ network, account, availability, nowMs }) {
  const label = NETWORK_LABELS[network];
  if (availability?.configuredNetworks.includes(network) === false) {
    return {
      badge: { label: 'Not set up', tone: 'neutral', icon: 'construct-outline' },
      message: describeNetworkError({ network, code: 'not_configured' }),
    };
  }
  if (!account) {
    return { message: REQUIREMENTS[network], linkLabel: 'Link' };
  }
  if (account.status === 'relink_required') {
    return {
      badge: { label: 'Link ended', tone: 'danger', icon: 'alert-circle' },
      message: `${label} no longer accepts this link, so nothing can be posted until it is linked again.`,
      stripe: 'danger',
      linkLabel: 'Link again',
    };
  }
  if (account.relinkAt && Date.parse(account.relinkAt) - nowMs < EXPIRY_WARNING_MS) {
    return {
      badge: { label: 'Renew', tone: 'warning', icon: 'time-outline' },
      message: `${label}’s permission lasts until ${formatDay(account.relinkAt)}. Link again to keep posting.`,
      stripe: 'warning',
      linkLabel: 'Link again',
    };
  }
  return describeLinkedAccount(account, availability);
}
