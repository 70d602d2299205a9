import axios from 'axios';

/** An axios instance that resolves to the body, and whose errors quote it. */
export function createHttpClient(apiUrl, token) {
  const httpClient = axios.create({
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    // The server is on this machine, so HTTP_PROXY does not apply.
    proxy: false,
  });
  httpClient.interceptors.response.use(
    response => response.data,
    ({config, message, response}) => {
      const reason = response
        ? `${response.status} ${JSON.stringify(response.data)}`
        : message;
      throw new Error(
        `${config.method.toUpperCase()} ${config.url} failed: ${reason}`,
      );
    },
  );
  return httpClient;
}
