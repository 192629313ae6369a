import { assert, type IRawProperty } from "fast-check";

/** Checks `property` with a fixed seed, so that a failure reproduces. */
export function assertProperty<Arguments>(
  property: IRawProperty<Arguments>,
  numRuns = 200
) {
  return assert(property, { seed: 20270107, numRuns });
}
