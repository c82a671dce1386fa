import { AxeBuilder } from '@axe-core/playwright';
import { size } from '../../src/theme/tokens.js';
import { smallTargets, spilledText } from './inPage.js';

const GRAVE = ['serious', 'critical'];

export async function accessFaults(page) {
  // No page has a frame, and without that search axe needs no second tab.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => GRAVE.includes(impact))
    .map(({ id, help, nodes }) => `${id}: ${help}: ${nodes[0].html}`);
}

export async function layoutFaults(page) {
  const spilled = await page.evaluate(spilledText);
  const small = await page.evaluate(smallTargets, size.target);
  return [
    ...new Set([
      ...spilled.map((words) => `“${words}” overflows sideways`),
      ...small.map((name) => `“${name}” is under ${size.target} points`),
    ]),
  ];
}
