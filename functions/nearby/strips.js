import { Filter } from 'firebase-admin/firestore';
import { inChunks } from '../domain/chunks.js';

// Firestore takes 100 filters and sort orders in a query, and repeats shared filters for each strip.
const STRIPS_PER_QUERY = 18;

const inStrip = ({ lat, west, east }) =>
  Filter.and(
    Filter.where('lat', '==', lat),
    Filter.where('lng', '>=', west),
    Filter.where('lng', '<=', east),
  );

/** Narrows a query to `strips`, as a few queries that share no document. */
export const withinStrips = (query, strips) =>
  inChunks(strips.map(inStrip), STRIPS_PER_QUERY).map((some) => query.where(Filter.or(...some)));
