export const debriefRoutes = [];
