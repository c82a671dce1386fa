import { button, field, tab } from '../../tests/e2e/support/controls.js';
import { localStack } from '../lib/localStack.js';

export const press = (name) => (page) => button(page, name).last().click();
export const switchTo = (name) => (page) => tab(page, name).click();
export const type = (label, words) => (page) => field(page, label).fill(words);

export async function locate(page, { lat: latitude, lng: longitude }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude, longitude });
}

export const failCalls = (page) =>
  page.route(`${localStack().functionsUrl}/*`, (route) => route.abort());

export const inTurn =
  (...steps) =>
  async (page) => {
    for (const step of steps) await step(page);
  };
