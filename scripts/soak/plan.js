import fc from 'fast-check';

/** Enough for two full teams. */
export const CAST_SIZE = 10;
const ROLLS_PER_STEP = 16;
const STEPS_PER_FAULT = 5;
const STEPS_PER_REPEATED_EVENT = 4;

function picker(rolls) {
  let used = 0;
  return (choices) => choices[rolls[used++ % rolls.length] % choices.length];
}

/**
 * The steps of a run. Each has an `operation`, a `cast` of phones whose first is the actor, perhaps a
 * `fault` or a repeated event, and `pick` for its other choices. The seed fixes these, not timing.
 */
export function planSteps({ seed, count, operations, faults, phones }) {
  const weighted = Object.entries(operations).map(([name, { weight }]) => ({
    arbitrary: fc.constant(name),
    weight,
  }));
  const step = fc.record({
    operation: fc.oneof(...weighted),
    cast: fc.shuffledSubarray(phones, { minLength: CAST_SIZE, maxLength: CAST_SIZE }),
    pick: fc.array(fc.nat(), { minLength: ROLLS_PER_STEP, maxLength: ROLLS_PER_STEP }).map(picker),
  });
  const faultAt = (turn) => Object.keys(faults)[turn % Object.keys(faults).length];

  return fc.sample(step, { seed, numRuns: count, unbiased: true }).map((drawn, index) => ({
    ...drawn,
    // Even a short run ends with one of each operation.
    operation: Object.keys(operations)[count - 1 - index] ?? drawn.operation,
    fault: index % STEPS_PER_FAULT === 0 && faultAt(index / STEPS_PER_FAULT),
    repeatsEvent: index % STEPS_PER_REPEATED_EVENT === 0,
  }));
}
