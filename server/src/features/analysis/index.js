export const analysisFeature = {};
