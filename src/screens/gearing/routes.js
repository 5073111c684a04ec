export const gearingRoutes = [];
