import fc from 'fast-check';
import { nameIdentity, nameProblem } from './names.js';
import { cleanLine } from './text.js';

test.each([
  ['Big Mike', 'bigmike'],
  ['Big Mike', 'Ｂｉｇ　Ｍｉｋｅ'],
  ['Big Mike', 'Big\u200d Mi\u00adke\u202e'],
  ['Noël', 'NOE\u0308L'],
  ['Straße', 'STRASSE'],
  ["O'Neil", 'O’Neil'],
])('%s and %s are one name', (one, other) => {
  expect(nameIdentity(one)).toBe(nameIdentity(other));
});

test('names that only romanise alike are different', () => {
  expect(nameIdentity('王伟明')).not.toBe(nameIdentity('王维明'));
});

test.each([
  ['王伟明', null],
  ['𠮷'.repeat(20), null],
  ['A\u200d\u200dl', 'name-length'],
  [`Ace${'\u200d'.repeat(99)}`, 'name-length'],
  ['\u3164\u3164\u3164', 'name-length'],
  ['İlker', null],
  ['Big\u2800Mike', 'name-disguised'],
  ['Mike\ufff9', 'name-disguised'],
  ['Mi\u0307ke', 'name-disguised'],
  ['🏀🏀🏀', 'name-needs-letter'],
])('the problem with %j is %s', (name, problem) => {
  expect(nameProblem(name)).toBe(problem);
});

test('a tidied line stays as it is', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      expect(cleanLine(cleanLine(typed))).toBe(cleanLine(typed));
    }),
  );
});

test('text far past every limit is measured without being composed', () => {
  const flood = `e${'\u0301\u0323'.repeat(50_000)}`;
  expect(cleanLine(flood)).toHaveLength(flood.length);
  expect(nameProblem(flood)).toBe('name-length');
});
