/** Positions lie on a grid of 0.01°, about 1 km. */
export const CELLS_PER_DEGREE = 100;

// Adding zero turns -0 into 0.
export const roundCoordinate = (degrees) =>
  Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + 0;
