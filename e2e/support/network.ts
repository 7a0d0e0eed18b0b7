import type { Page } from '@playwright/test';

/** A phone has the app installed, so only the server is out of reach when it starts offline. */
export const cutServer = (page: Page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
