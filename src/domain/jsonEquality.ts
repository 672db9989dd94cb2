/**
 * Compares two JSON values in any key order, treating an undefined field as
 * absent. Shared subtrees are skipped, so comparing an edit to its source is cheap.
 */
export function isEqualJson(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  return (
    isContainer(first) &&
    isContainer(second) &&
    Array.isArray(first) === Array.isArray(second) &&
    Object.keys({ ...first, ...second }).every(key =>
      isEqualJson(first[key], second[key]),
    )
  );
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
