import { expect } from '@playwright/test';
import { maxTextScale, typography } from '../../src/theme/tokens.js';
import { portalUrl } from '../../tests/support/tournaments.js';
import { phone } from '../lib/browser.js';
import { accessFaults, layoutFaults } from './faults.js';
import { hiddenHeight, redrawn, scaleText } from './inPage.js';

export const FOLDER = '.local/screenshots';
const README_FOLDER = 'docs/screenshots';
const PATIENCE_MS = 30_000;
const TALLEST = 2400;

// Large text comes last, since the page can't go back from it.
const VIEWS = {
  390: { width: 390, height: 844, unrolled: true },
  keyboard: { width: 390, height: 500, isOptional: true },
  wide: { width: 1280, height: 800, isOptional: true },
  320: { width: 320, height: 568, unrolled: true },
  large: { width: 320, height: 568, unrolled: true, textScale: 1.5 },
};

const TEXT_LIMITS = Object.entries(maxTextScale).map(([variant, most]) => ({
  ...typography[variant],
  most,
}));

/** Waits until nothing is loading, and the words on the page have stopped changing. */
async function settle(page) {
  let before;
  await expect(async () => {
    const [earlier, words] = [before, await page.locator('body').innerText()];
    before = words;
    expect(words).toMatch(/\w/);
    expect(words).not.toMatch(/(^|\s)…/);
    expect(words).toBe(earlier);
    expect(await page.locator('[role=progressbar]:visible').count()).toBe(0);
  }).toPass({ intervals: [300], timeout: PATIENCE_MS });
}

async function open(page, { as, path = '', portal, first, then }, cast) {
  const filled = (pattern) =>
    pattern.replace(/:(\w+)/g, (_, key) => cast[key].playerId ?? cast[key]);
  if (portal !== undefined && as) {
    const idToken = await cast[as].auth.currentUser.getIdToken();
    await page.request.post(portalUrl('session'), { data: { idToken } });
  }
  await first?.(page);
  await page.goto(portal === undefined ? `/${filled(path)}` : portalUrl(filled(portal)));
  await settle(page);
  if (!then) return;
  await then(page, cast);
  await settle(page);
}

/** An `unrolled` view grows until nothing is left to scroll to. */
async function show(page, { width, height, unrolled, textScale }) {
  await page.setViewportSize({ width, height });
  if (textScale) await page.evaluate(scaleText, { scale: textScale, limits: TEXT_LIMITS });
  await page.evaluate(redrawn);
  const hidden = await page.evaluate(hiddenHeight);
  if (unrolled && hidden > 0) {
    await page.setViewportSize({ width, height: Math.min(height + hidden, TALLEST) });
  }
}

/**
 * Saves a scene in each view, and resolves to its faults. A scene opens a `path` of the app or a
 * page of the `portal`, `as` one of the cast. `first` sets the phone up, and `then` acts on the page.
 * `:key` in an address is that member of the cast. `also` lists optional views, and `readme` names
 * its picture in the README.
 */
export async function capture(browser, scene, cast, options) {
  const context = await browser.newContext(phone(cast[scene.as]));
  const page = await context.newPage();
  const faults = [];
  page.setDefaultTimeout(PATIENCE_MS);
  page.on('pageerror', ({ message }) => faults.push(message));
  try {
    await open(page, scene, cast);
    if (options.readme && scene.readme) {
      await page.screenshot({ path: `${README_FOLDER}/${scene.readme}.png` });
    }
    faults.push(...(await accessFaults(page)));
    for (const [name, view] of Object.entries(VIEWS)) {
      if (view.isOptional && !scene.also?.includes(name)) continue;
      await show(page, view);
      await page.screenshot({ path: `${FOLDER}/${scene.name}.${name}.png` });
      faults.push(...(await layoutFaults(page)).map((fault) => `${name}: ${fault}`));
    }
  } catch (error) {
    faults.push(error.message);
    await page.screenshot({ path: `${FOLDER}/${scene.name}.failed.png` });
  }
  await context.close();
  return faults;
}
