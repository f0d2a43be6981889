import type { Page } from '@playwright/test';

/** Turns the network off. The app's own files still load, as they do from a phone's bundle. */
export async function enterAirplaneMode(page: Page) {
  const appOrigin = new URL(page.url()).origin;
  await page.route(
    (url) => url.origin === appOrigin,
    (route) => {
      const path = decodeURIComponent(new URL(route.request().url()).pathname);
      return route.fulfill({ path: `dev/dist${path === '/' ? '/index.html' : path}` });
    },
  );
  await page.context().setOffline(true);
}
