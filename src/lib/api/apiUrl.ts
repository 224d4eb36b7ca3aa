const DEVELOPMENT_API_PORT = 4000;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;
const HOST_PATTERN = /^(\[[^\]]+\]|[^:/]+)/;

interface ApiUrlOptions {
  /** The value of `EXPO_PUBLIC_API_URL`. */
  configuredUrl?: string | null;
  /** Metro's `host:port` as the phone sees it. */
  developmentHostUri?: string | null;
  isDevelopment: boolean;
}

/** Returns the API's base URL. Throws in a release unless `configuredUrl` is an HTTPS URL. */
export function resolveApiUrl(options: ApiUrlOptions): string {
  const configuredUrl = options.configuredUrl?.trim() ?? '';
  if (options.isDevelopment) {
    const host = options.developmentHostUri?.match(HOST_PATTERN)?.[0] ?? 'localhost';
    return configuredUrl || `http://${host}:${DEVELOPMENT_API_PORT}`;
  }
  if (!HTTPS_URL_PATTERN.test(configuredUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, received "${configuredUrl}"`
    );
  }
  return configuredUrl;
}
