export const mediaFeature = {};
