import { problem } from '../../packages/contract/src';
import type { Person } from '../support/test';

/** Signing in still works, and whatever a screen then asks for does not. */
const FAILING = /\/(restaurant|orders|addresses|favourites|quotes)/;

export async function breakServer({ page, expectError }: Person) {
  expectError({ status: 500, path: FAILING });
  await page.route(FAILING, (route) =>
    route.request().resourceType() === 'fetch'
      ? route.fulfill({
          status: 500,
          contentType: 'application/problem+json',
          json: problem('internal').document,
        })
      : route.continue(),
  );
}

export const mendServer = ({ page }: Person) => page.unroute(FAILING);
