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
  // An image that is still loading would fail, which cannot happen to a bundled one.
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
  await page.context().setOffline(true);
}
