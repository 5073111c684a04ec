export const debriefMessages = {};
