const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** The options that match what was typed: its code first, then by a label's start, then its inside. */
export function filterOptions(options, typed) {
  const wanted = fold(typed);
  const tests = [
    ({ value }) => fold(value) === wanted,
    ({ label }) => fold(label).startsWith(wanted),
    ({ label }) => fold(label).includes(wanted),
  ];
  return [...new Set(tests.flatMap((test) => options.filter(test)))];
}
