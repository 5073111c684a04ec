export const publishingEntities = [];
