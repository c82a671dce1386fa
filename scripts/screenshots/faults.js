import { AxeBuilder } from '@axe-core/playwright';
import { size } from '../../src/theme/tokens.js';
import { brokenWords, clippedValues, cutTexts, smallTargets, spilledText } from './inPage.js';
import { isOwnWording } from './ownWords.js';

const GRAVE = ['serious', 'critical'];
// The room beside an avatar on the narrowest phone with large text: about 15 letters.
const NAME_ROOM_EMS = 9;
// Typed text can be any length, so it may scroll in a field that already has its line to itself.
const WHOLE_LINE_SHARE = 0.7;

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
  const broken = (await page.evaluate(brokenWords)).filter(
    ({ word, ems }) => isOwnWording(word) || ems <= NAME_ROOM_EMS,
  );
  const cut = (await page.evaluate(cutTexts)).filter(isOwnWording);
  const clipped = (await page.evaluate(clippedValues)).filter(
    ({ isTyped, share }) => !isTyped || share < WHOLE_LINE_SHARE,
  );
  return [
    ...new Set([
      ...spilled.map((words) => `“${words}” overflows sideways`),
      ...small.map((name) => `“${name}” is under ${size.target} points`),
      ...broken.map(({ word }) => `“${word}” breaks across lines`),
      ...cut.map((words) => `“${words}” is cut short`),
      ...clipped.map(({ shown }) => `“${shown}” is clipped in its field`),
    ]),
  ];
}
