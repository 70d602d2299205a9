export const clientRoutes = [];
