import type { Route } from '@playwright/test';

import type { Phone } from './phone';

/** Passes the phone's next POST to `pathPattern` to `handleRoute`. Every other request reaches the server. */
export async function interceptNextPost(
  { page, apiUrl }: Phone,
  pathPattern: string,
  handleRoute: (route: Route) => Promise<void>,
): Promise<void> {
  let isIntercepted = false;
  await page.route(apiUrl + pathPattern, (route) => {
    if (isIntercepted || route.request().method() !== 'POST') return route.fallback();
    isIntercepted = true;
    return handleRoute(route);
  });
}

/** Lets the server apply the request, and fails it on the phone. */
export async function dropResponse(route: Route): Promise<void> {
  await route.fetch();
  await route.abort();
}
