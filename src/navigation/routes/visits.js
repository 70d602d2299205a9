export const visitRoutes = [];
