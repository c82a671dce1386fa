// The checks of `npm run screenshots`, on made-up pages.
import { expect, test } from '@playwright/test';
import { layoutFaults } from '../../scripts/screenshots/faults.js';

const STYLE = `
  body { margin: 0; font: 16px/20px monospace; overflow-wrap: break-word }
  button, input, select { box-sizing: border-box; width: 100%; height: 44px; font: inherit }
  .panel { background: gray; white-space: nowrap }
  .oneLine { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .twoLines { overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2 }
`;
const [TIGHT, ROOMY] = [60, 300];

async function faultsOf(page, html, width) {
  await page.setContent(`<style>${STYLE}</style><main style="width: ${width}px">${html}</main>`);
  return layoutFaults(page);
}

const FAULTS_WHEN_TIGHT = {
  '“2027-01-07” is clipped in its field': '<input type="date" value="2027-01-07">',
  '“19:30” is clipped in its field': '<input type="time" value="19:30">',
  '“Rucker Park” is clipped in its field': '<input value="Rucker Park">',
  '“Search players” is clipped in its field': '<input placeholder="Search players">',
  '“Cash prize” is clipped in its field': '<select><option>A<option selected>Cash prize</select>',
  '“Opponents” breaks across lines': '<p style="letter-spacing: 1em">Opponents</p>',
  '“Szczepański” breaks across lines': '<p>Jo Szczepański</p>',
  '“Hammersen” breaks across lines': '<p><b>Hammer</b>sen</p>',
  '“Start playing” is cut short': '<p class="oneLine">Start playing</p>',
  '“Your player card” is cut short': '<p class="twoLines">Your player card</p>',
  '“Log game” overflows sideways': '<p class="panel">Log game</p>',
};

for (const [fault, html] of Object.entries(FAULTS_WHEN_TIGHT)) {
  test(`reports that ${fault}, unless it has room`, async ({ page }) => {
    expect(await faultsOf(page, html, TIGHT)).toEqual([fault]);
    expect(await faultsOf(page, html, ROOMY)).toEqual([]);
  });
}

test('reports a target under 44 points', async ({ page }) => {
  expect(await faultsOf(page, '<button>M</button>', 43)).toEqual(['“M” is under 44 points']);
  expect(await faultsOf(page, '<button>M</button>', 44)).toEqual([]);
});

test('lets what a player typed break, shorten or scroll where no layout could hold it', async ({
  page,
}) => {
  const court = 'Martin Luther King Jr. Recreation Center';
  const html = `<p>${'W'.repeat(40)}</p><p class="oneLine">${court}</p><input value="${court}">`;
  expect(await faultsOf(page, html, ROOMY)).toEqual([]);
});
