import { cardOf } from './card.js';
import { LIST_CAPACITY, crowdedOut, everyoneKnown } from './known.js';

test('each known player comes once, latest first, with their latest relation', () => {
  const lists = {
    played: { ann: { at: 1 }, bo: { at: 4 } },
    messaged: { ann: { at: 5 } },
    followed: { bo: { at: 2 }, cy: { at: 3 } },
    blocked: { di: { at: 6 } },
  };
  expect(everyoneKnown(lists).map(({ playerId, relation }) => `${playerId} ${relation}`)).toEqual([
    'ann messaged',
    'bo played',
    'cy followed',
  ]);
});

test('a full list makes room by dropping its oldest, and only for someone new', () => {
  const ties = Array.from({ length: LIST_CAPACITY }, (_, at) => [`p${at}`, { at }]);
  expect(crowdedOut(Object.fromEntries(ties), ['p0'])).toEqual([]);
  expect(crowdedOut(Object.fromEntries(ties), ['p0', 'new'])).toEqual(['p1']);
});

test('a card has the best of the modes played', () => {
  const ratings = { '1v1': 984, '3v3': 1040, '5v5': 1016 };
  expect(cardOf({ ratings }).bestRating).toEqual({ mode: '3v3', rating: 1040 });
  expect(cardOf({}).bestRating).toBeNull();
});
