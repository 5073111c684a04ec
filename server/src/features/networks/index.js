export const networksFeature = {};
