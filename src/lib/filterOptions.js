// Letters that Unicode doesn't split into a plain one and an accent. any-ascii is too large to load
// at start-up.
const PLAIN = { æ: 'ae', ð: 'd', đ: 'd', ə: 'e', ǝ: 'e', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, '')
    .replace(/[^a-z]/g, (letter) => PLAIN[letter] ?? letter);

/**
 * The options that match what was typed: by their code first, then by a whole name, its start, and
 * its inside. An option's names are its `label` and any `aliases`.
 */
export function filterOptions(options, typed) {
  const wanted = fold(typed);
  const folded = options.map((option) => ({
    option,
    names: [option.label, ...(option.aliases ?? [])].map(fold),
  }));
  const tests = [
    ({ option }) => fold(option.value) === wanted,
    ({ names }) => names.includes(wanted),
    ({ names }) => names.some((name) => name.startsWith(wanted)),
    ({ names }) => names.some((name) => name.includes(wanted)),
  ];
  return [...new Set(tests.flatMap((test) => folded.filter(test)))].map(({ option }) => option);
}
