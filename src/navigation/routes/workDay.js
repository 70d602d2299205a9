export const workDayRoutes = [];
