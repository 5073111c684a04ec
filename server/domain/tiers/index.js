import { DomainError } from '../errors/index.js';

export const BYTES_PER_GB = 1e9;
export const TIERS = ['free', 'plus', 'pro'];

export const TIER_LIMITS = {
  free: { cars: 1, events: 2, mediaBytes: 5 * BYTES_PER_GB },
  plus: { cars: 5, events: Infinity, mediaBytes: 50 * BYTES_PER_GB },
  pro: { cars: Infinity, events: Infinity, mediaBytes: Infinity },
};

const TIERS_BY_FEATURE = {
  scheduledPublishing: ['plus', 'pro'],
  seasonComparison: ['plus', 'pro'],
};

export function hasTierFeature(tier, feature) {
  return TIERS_BY_FEATURE[feature].includes(tier);
}

export function assertTierFeature(tier, feature) {
  if (!hasTierFeature(tier, feature)) {
    throw new DomainError('tier_limit', `tier ${tier} does not include ${feature}`, {
      tier,
      resource: feature,
    });
  }
}

/** `requestedTotal` is the usage of `resource` including the addition being checked. */
export function assertWithinTierLimit(tier, resource, requestedTotal) {
  const limit = TIER_LIMITS[tier][resource];
  if (requestedTotal > limit) {
    throw new DomainError(
      'tier_limit',
      `${resource} ${requestedTotal} exceeds the ${tier} tier limit of ${limit}`,
      { tier, resource, limit },
    );
  }
}
