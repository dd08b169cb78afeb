export const YOUR_DATA_ROUTES = [];
