import { randomUUID } from 'node:crypto';
import { doc, setDoc } from 'firebase/firestore';
import { collection } from '../../functions/lib/firestore.js';
import { newPlayer } from '../support/players.js';
import { aSeries, dateIn } from '../support/series.js';
import { button, choose, field, section, sheet, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const games = (scope) => button(scope, /Zilker Park/);
const day = (page, name) => page.getByRole('checkbox', { name });

test('acceptance 7: a series for Monday, Wednesday and Friday at 18:00 in Chicago falls on those days at that time', async ({
  openApp,
}) => {
  const host = await newPlayer();
  const weekdays = ['Monday', 'Wednesday', 'Friday'];
  const inParis = await openApp(host, '/schedule', { timezoneId: 'Europe/Paris' });
  await expect(text(inParis, 'No games this week')).toBeVisible();

  await button(inParis, 'New series').click();
  await field(inParis, 'Title').fill('  Evening   run ');
  await field(inParis, 'Court').fill('Zilker Park');
  for (const weekday of weekdays) await day(inParis, weekday).click();
  await field(inParis, 'Start time').fill('18:00');
  await choose(inParis, 'Time zone', 'America/Chicago');
  await field(inParis, 'End date').fill(dateIn(800));
  await button(inParis, 'Save').click();
  await expect(text(inParis, 'A series can run for up to 2 years.')).toBeVisible();
  await field(inParis, 'End date').fill(dateIn(366));
  await button(inParis, 'Save').click();

  await button(inParis, 'Next week').click();
  await day(inParis, 'Tuesday').click();
  await expect(games(inParis)).toHaveText([/(12|1):00 AM.*Mon at 6:00 PM Chicago time/]);

  const inChicago = await openApp(host, '/schedule');
  await button(inChicago, 'Next week').click();
  await expect(games(inChicago)).toHaveCount(3);
  for (const weekday of weekdays) {
    await day(inChicago, weekday).click();
    await expect(games(inChicago)).toHaveAccessibleName(
      new RegExp(`^${weekday.slice(0, 3)}, .*6:00 PM Evening run Zilker Park 5v5$`),
    );
  }

  // A year of games crosses both changes of the clocks.
  const { docs } = await collection('occurrences').where('hostId', '==', host.playerId).get();
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'America/Chicago',
    weekday: 'long',
    hour: 'numeric',
    minute: 'numeric',
  });
  expect(docs.length).toBeGreaterThanOrEqual(3 * 52);
  expect(new Set(docs.map((game) => clock.format(game.get('startsAt').toDate())))).toEqual(
    new Set(weekdays.map((weekday) => `${weekday} 18:00`)),
  );
});

test('Monday 23:00 is Tuesday 01:00 two hours east, and its host can cancel, edit and delete it', async ({
  openApp,
}) => {
  const host = await newPlayer();
  const mondays = {
    weekdays: [1],
    startTime: '23:00',
    timeZone: 'Africa/Accra',
    endDate: dateIn(40),
  };
  await setDoc(doc(host.db, 'recurringSeries', randomUUID()), aSeries(host.playerId, mondays));

  const page = await openApp(host, `/players/${host.playerId}`, { timezoneId: 'Africa/Maputo' });
  await expect(section(page, 'Weekly games')).toContainText('Mon at 11:00 PM Accra time');
  await button(page, 'Back').click();
  await expect(games(section(page, 'Upcoming games'))).toHaveCount(3);
  await games(page).first().click();

  await button(page, 'Next week').click();
  await expect(games(page)).toHaveText([/^Tue, .* 1:00 AM.*Mon at 11:00 PM Accra time/]);
  await games(page).click();
  await button(sheet(page), /^Cancel this game Tue/).click();
  await button(sheet(page), 'Cancel this game').click();
  await expect(text(page, 'No games this week')).toBeVisible();

  await button(page, 'Next week').click();
  await games(page).click();
  await button(page, 'Edit series').click();
  await field(page, 'Start time').fill('22:15');
  await button(page, 'Save').click();
  await expect(games(page)).toHaveText([/^Tue, .* 12:15 AM/]);
  await button(page, 'Previous week').click();
  await expect(text(page, 'No games this week')).toBeVisible();

  await tab(page, 'Series').click();
  await games(page).click();
  await button(page, 'Delete series').click();
  await expect(text(page, 'Delete this series?')).toBeVisible();
  await button(page, 'Delete series').click();
  await expect(text(page, 'No weekly games yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(section(page, 'Upcoming games')).toContainText('Nothing scheduled');
});
