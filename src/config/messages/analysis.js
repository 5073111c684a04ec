export const analysisMessages = {};
