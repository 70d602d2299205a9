// The preview server proxies this path to the dev server.
export const API_URL = `${location.origin}/api`;
