import { z } from 'zod';
import { ID_PATTERN } from '../domain/limits.js';
import { MODES } from '../domain/modes.js';
import { roundCoordinate } from '../domain/position.js';
import { cleanLine } from '../domain/text.js';
import { invalid } from './refusals.js';

export const id = z.string().regex(ID_PATTERN);
export const mode = z.enum(MODES);
export const latitude = z.number().min(-90).max(90).transform(roundCoordinate);
export const longitude = z.number().min(-180).max(180).transform(roundCoordinate);

/** One line of text that isn't blank, tidied before it is measured. */
export const line = (maxLength) =>
  z.string().transform(cleanLine).pipe(z.string().min(1).max(maxLength));

/** Returns the parsed input, or throws a refusal that names the field and any limit it passed. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;

  const [{ path, code, maximum, message }] = error.issues;
  const details = { field: path.join('.') || 'request', problem: message };
  throw code === 'too_big'
    ? invalid('over-limit', { ...details, limit: maximum })
    : invalid('invalid-field', details);
}
