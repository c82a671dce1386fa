import { randomUUID } from 'node:crypto';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { MAX_SERIES_DAYS } from '../../functions/domain/series.js';
import { DAY, HOUR } from '../../functions/domain/time.js';
import { collection } from '../../functions/lib/firestore.js';
import { eraseSchedule } from '../../functions/schedule/erase.js';
import { syncOccurrences } from '../../functions/schedule/index.js';
import { eventually, stored } from '../support/backend.js';
import { newPlayer } from '../support/players.js';
import { aSeries, dateIn } from '../support/series.js';

let host;
beforeAll(async () => {
  host = await newPlayer();
});

async function createSeries(fields) {
  const ref = doc(host.db, 'recurringSeries', randomUUID());
  const occurrences = collection('occurrences').where('seriesId', '==', ref.id).orderBy('startsAt');
  const read = async () =>
    (await occurrences.get()).docs.map((game) => ({ ...game.data(), writtenAt: game.updateTime }));

  await setDoc(ref, aSeries(host.playerId, fields));
  await eventually(async () => expect(await read()).not.toEqual([]));
  return { ref, read, deliverAgain: () => syncOccurrences.run({ params: { seriesId: ref.id } }) };
}

test('cancelling one game touches no other, however often the trigger is delivered', async () => {
  const { ref, read, deliverAgain } = await createSeries();
  const [first, cancelled, ...rest] = await read();
  expect(first).toMatchObject({ hostId: host.playerId, title: 'Evening run', localTime: '18:00' });

  await updateDoc(ref, { cancelledDates: [cancelled.date] });
  await eventually(async () => expect(await read()).toEqual([first, ...rest]));
  await deliverAgain();
  expect(await read()).toEqual([first, ...rest]);
});

test('an edit leaves past games exactly as they were, and adds no second game to their day', async () => {
  const { ref, read } = await createSeries();
  const [first, second] = await read();
  const backdate = ({ date }, age) =>
    collection('occurrences')
      .doc(`${ref.id}_${date}`)
      .update({ startsAt: new Date(Date.now() - age) });
  await backdate(first, DAY + HOUR);
  await backdate(second, HOUR);
  const past = (await read()).slice(0, 2);

  const endDate = dateIn(7);
  await updateDoc(ref, { title: 'Morning run', startTime: '06:30', endDate });
  await eventually(async () => expect((await read()).at(-1).date).toBe(endDate));

  const games = await read();
  expect(games.slice(0, 2)).toEqual(past);
  for (const game of games.slice(2)) {
    expect(game).toMatchObject({ title: 'Morning run', localTime: '06:30' });
    expect(game.date > second.date).toBe(true);
  }
});

test('the longest series is written whole, and deleted whole', async () => {
  const { ref, read } = await createSeries({ endDate: dateIn(MAX_SERIES_DAYS) });
  expect((await read()).length).toBeGreaterThanOrEqual(MAX_SERIES_DAYS);
  await deleteDoc(ref);
  await eventually(async () => expect(await read()).toHaveLength(0));
});

test("a late trigger doesn't bring an erased host's games back", async () => {
  const { ref, read, deliverAgain } = await createSeries();
  await eraseSchedule(host.playerId);
  await deliverAgain();
  expect(await stored(ref.path)).toBeNull();
  expect(await read()).toEqual([]);
});
