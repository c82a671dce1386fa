import { collection } from '../../functions/lib/firestore.js';
import { SWEPT_AT_ONCE, sweep } from '../../functions/lib/sweep.js';
import { enrol } from '../support/games.js';

test('a document that fails holds up no other, on its page or a later one', async () => {
  const playerIds = (await enrol(SWEPT_AT_ONCE + 1)).map(({ playerId }) => playerId).sort();
  const [spoiled, ...sound] = playerIds;
  const handled = [];
  const handle = async ({ id }) => {
    if (id === spoiled) throw new Error('Spoiled on purpose');
    handled.push(id);
  };

  await sweep(
    'every 24 hours',
    () => collection('players').where('id', 'in', playerIds),
    handle,
  ).run();
  expect(handled).toEqual(sound);
});
