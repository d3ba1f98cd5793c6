import type { ApiConfig } from '../src/services/api/createApiServices';

const DEV_SERVER_PORT = 4000;

/** By default the API is the local server on `hostname`, the machine that serves the bundle. */
export function createDevApiConfig(hostname: string): ApiConfig {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`,
    webAccountUrl: process.env.EXPO_PUBLIC_WEB_ACCOUNT_URL ?? 'https://example.com/account',
  };
}
