export const privacyFeature = {};
