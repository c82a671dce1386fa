import fc from 'fast-check';
import { foldName, foldQuery } from './fold.js';
import { markMatch } from './mark.js';
import { TIER, matchName } from './match.js';
import { mergeMatches } from './rank.js';

const matchOf = (typed, displayName) => matchName(foldQuery(typed), foldName(displayName));

const marked = (typed, displayName) =>
  markMatch(displayName, matchOf(typed, displayName).spans)
    .map(({ text, isMatched }) => (isMatched ? `[${text}]` : text))
    .join('');

test.each([
  ['NOEL  baptiste', 'exact', '[Noël Baptiste]'],
  ['baptistenoel', 'exact', '[Noël Baptiste]'],
  ['o’neil deshawn', 'exact', '[Deshawn Oneil]'],
  ['Noe\u0308', 'start', '[Noë]l Baptiste'],
  ['bap no', 'start', '[No]ël [Bap]tiste'],
  ['tj', 'start', '[T.J]. Marsh'],
  ['shawn', 'start', 'De[Shawn] Cole'],
  ['２３', 'start', 'Buckets[23]'],
  ['太郎', 'start', '山田[太郎]'],
  ['zhu', 'start', 'Иван [Жу]ков'],
  ['arsh', 'inside', 'T.J. M[arsh]'],
  ['baptsite', 'near', 'Noël [Baptiste]'],
  ['baptste noel', 'near', '[Noël Baptiste]'],
  ['noel bpat', 'near', '[Noël Bapt]iste'],
  ['иван уков', 'near', '[Иван Жуков]'],
  ['山田次郎', 'near', '[山田太郎]'],
])('%s is a match of the %s tier: %s', (typed, tier, expected) => {
  const displayName = expected.replace(/[[\]]/g, '');
  expect(matchOf(typed, displayName).tier).toBe(TIER[tier]);
  expect(marked(typed, displayName)).toBe(expected);
});

test.each([
  ['ari', 'Adam Rice'],
  ['ar', 'T.J. Marsh'],
  ['noel noel', 'Noël Baptiste'],
  ['bpatsite', 'Noël Baptiste'],
  ['🏀', '🏀 Buckets'],
])('%s does not match %s', (typed, displayName) => {
  expect(matchOf(typed, displayName)).toBeNull();
});

test('any name matches itself exactly, and marking it loses no character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }), (text) => {
      const displayName = `${text}a`;
      const { tier, spans } = matchOf(displayName, displayName);
      expect(tier).toBe(TIER.exact);
      expect(
        markMatch(displayName, spans)
          .map((run) => run.text)
          .join(''),
      ).toBe(displayName);
    }),
  );
});

test('people you know lead each tier, and strangers keep their order', () => {
  const person = (displayName, relation) => ({
    displayName,
    relation,
    name: foldName(displayName),
  });
  const known = ['Mariana', 'Zed Ari', 'Bo Cole'].map((name) => person(name, 'played'));
  const found = ['Ari', 'Ariel', 'Ariana', 'Omari'].map((name) => person(name));
  const merged = mergeMatches(foldQuery('ari'), [...known, ...found]);
  expect(merged.map(({ displayName }) => displayName).join()).toBe(
    'Ari,Zed Ari,Ariel,Ariana,Mariana,Omari',
  );
});
