export const analysisEntities = [];
