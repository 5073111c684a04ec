export const debriefEntities = [];
