import { describeError } from '../../lib/errors.js';

/** The domain's `{ [field]: { reason, … } }`, as a react-hook-form resolver returns errors. */
export const formErrors = (problems) =>
  Object.fromEntries(
    Object.entries(problems).map(([field, details]) => [
      field,
      { type: details.reason, message: describeError({ details }) },
    ]),
  );
