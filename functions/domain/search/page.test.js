import fc from 'fast-check';
import { foldName, foldQuery } from './fold.js';
import { KEY_CAPACITY, keysOfEntry, keysOfQuery } from './keys.js';
import { matchName } from './match.js';
import { memoryIndex } from './memoryIndex.fixture.js';
import { CURSOR_PATTERN, PAGE_SIZE, findPage } from './page.js';

const HOME = 'US/TX/austin';

/** An index of names that joined in order. Those among `neighbours` share the searcher's city. */
const indexOf = (names, neighbours = []) =>
  memoryIndex(
    names.map((displayName, index) => ({
      playerId: `p${index}`,
      displayName,
      home: neighbours.includes(displayName) ? HOME : 'US/NV/reno',
    })),
  )(HOME);

async function findAll(index, typed, cursor) {
  const { entries, nextCursor } = await findPage(index, typed, cursor);
  expect(entries.length).toBeLessThanOrEqual(PAGE_SIZE);
  if (nextCursor) expect(nextCursor).toMatch(CURSOR_PATTERN);
  const rest = nextCursor ? await findAll(index, typed, nextCursor) : [];
  return [...entries.map(({ displayName }) => displayName), ...rest];
}

const many = (count, start) => Array.from({ length: count }, (_, index) => `${start}${index}`);

const LEAGUE = {
  'Noël Baptiste': ['noel', 'NOËL', 'Noë', 'n', 'baptsite', 'noel baptste', 'no ba'],
  'Łukasz Wrona': ['lukasz', 'w'],
  "De'Shawn O'Neil": ['deshawn oneil', 'De’Shawn O’Neil ', 'oneal'],
  'T.J. Marsh': ['tj', 't.j.', 'marsh tj', 'mar', 'arsh'],
  山田太郎: ['太郎', '山', '山田次郎'],
  'Иван Петров': ['иван', 'ivan'],
  Buckets23: ['23', '２３'],
};

test.each(Object.entries(LEAGUE).flatMap(([name, ways]) => ways.map((typed) => [typed, name])))(
  '%s finds %s',
  async (typed, name) => {
    const [first] = await findAll(indexOf(Object.keys(LEAGUE)), typed);
    expect(first).toBe(name);
  },
);

test('among 500 more Aris, Ari is first, insides are last, and paging reaches everyone', async () => {
  const names = [...many(500, 'Aria '), 'Mariana', 'Zed Ari', 'Ariana', 'Ari'];
  const found = await findAll(indexOf(names), 'ari');
  expect([found[0], found.at(-1)]).toEqual(['Ari', 'Mariana']);
  expect([...found].sort()).toEqual([...names].sort());
});

describe('a latecomer among more namesakes than a key holds', () => {
  const crowd = [...many(3 * KEY_CAPACITY, 'Mike '), ...many(3 * KEY_CAPACITY, 'Zimmer ')];
  const [distant, near] = [[], ['Mike Zimmer']].map((neighbours) =>
    indexOf([...crowd, 'Mike Zimmer'], neighbours),
  );
  const firstFor = async (index, typed) => (await findPage(index, typed)).entries[0].displayName;

  test.each(['mike z', 'zimmer mike', 'mi zi', 'ke zimm', 'mkie zimmer', 'mike zimer'])(
    'is first for %s',
    async (typed) => expect(await firstFor(distant, typed)).toBe('Mike Zimmer'),
  );

  test.each(['m', 'mike', 'zimmer'])('is first for %s in their own city', async (typed) => {
    expect(await firstFor(near, typed)).toBe('Mike Zimmer');
  });
});

test.each([
  ['li', 'Kevin Li'],
  ['lin', 'Jeremy Lin'],
  ['李', '李小龙'],
])('%s finds %s first, after longer names have filled its other keys', async (typed, name) => {
  const index = indexOf([...many(2 * KEY_CAPACITY, 'Linda '), name]);
  expect((await findPage(index, typed)).entries[0].displayName).toBe(name);
});

test.each([
  ['jesica', 'Jessica'],
  ['dessica', 'Jessica'],
  ['faid', 'Fadi'],
  ['nooel', 'Noël'],
])(
  '%s finds %s first, after more players with that first name than a key holds',
  async (typed, name) => {
    const index = indexOf([...many(2 * KEY_CAPACITY, `${name} Brown`), name]);
    expect((await findPage(index, typed)).entries[0].displayName).toBe(name);
  },
);

test.each([
  ['王伟明', '王维明'],
  ['Noël Baptiste', 'Noel Baptiste'],
])('%s and %s fold alike, and each is first as it is written', async (...names) => {
  expect(await findAll(indexOf(names), names[0])).toEqual(names);
  expect(await findAll(indexOf(names), names[1])).toEqual([...names].reverse());
});

test('one slip anywhere in a name still finds it', () =>
  fc.assert(
    fc.asyncProperty(fc.stringMatching(/^[a-y]{4,20}$/), fc.nat(), async (name, place) => {
      const at = place % (name.length - 1);
      const [one, next] = name.slice(at);
      const index = indexOf([...many(KEY_CAPACITY, `${name.slice(0, 3)}000`), name]);
      for (const slip of [one, next, next + one, `z${next}`, `${one}z`, `${one}z${next}`]) {
        const typed = name.slice(0, at) + slip + name.slice(at + 2);
        expect(await findAll(index, typed)).toContain(name);
      }
    }),
    { numRuns: 40 },
  ));

test('pages give every name that begins with the query, once each, tier by tier', () => {
  const names = fc.uniqueArray(fc.stringMatching(/^[abá]{1,4} ?[ab]{2,4}$/), {
    maxLength: 3 * KEY_CAPACITY,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(names, fc.stringMatching(/^[ab]{1,2} ?[ab]{0,2}$/), async (league, typed) => {
      const neighbours = league.filter((_, index) => index % 3 === 0);
      const found = await findAll(indexOf(league, neighbours), typed);
      const query = foldQuery(typed);
      const beginning = league.filter((name) => foldName(name).letters.startsWith(query.letters));
      const tiers = found.map((name) => matchName(query, foldName(name)).tier);

      expect(new Set(found).size).toBe(found.length);
      expect(beginning.filter((name) => !found.includes(name))).toEqual([]);
      expect(tiers).toEqual([...tiers].sort());
    }),
    { numRuns: 30 },
  );
});

test('no query reads more than 20 keys, and no name has more than 250', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }), (text) => {
      expect(keysOfQuery(foldQuery(text)).length).toBeLessThanOrEqual(20);
      expect(keysOfEntry({ displayName: text.slice(0, 20), home: HOME }).length).toBeLessThan(250);
    }),
  );
});
