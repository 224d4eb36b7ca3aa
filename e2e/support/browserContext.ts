import path from 'node:path';
import type { BrowserContext } from '@playwright/test';
import { LOOPBACK_ADDRESS } from './httpServer';

export const THUMBNAIL_URL_PATTERN = 'https://i.ytimg.com/**';

/** Points the dev entry at `apiUrl`, stubs video thumbnails and aborts every other remote request. */
export async function configureContext(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript(testApiUrl => Object.assign(globalThis, { testApiUrl }), apiUrl);
  await context.route(
    url => url.hostname !== LOOPBACK_ADDRESS,
    route => route.abort()
  );
  await context.route(THUMBNAIL_URL_PATTERN, route =>
    route.fulfill({ path: path.join(__dirname, 'thumbnail.svg') })
  );
}
