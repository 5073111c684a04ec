export const networkRoutes = [];
