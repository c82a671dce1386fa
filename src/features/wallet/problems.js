import i18next from 'i18next';

/** The sentence for a payment's `problem`. A payment service may report one that we have no words for. */
export const describeProblem = (problem) =>
  i18next.t([`wallet:problems.${problem}`, 'wallet:problems.other']);
