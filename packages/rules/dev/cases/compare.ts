/** One line for each expected figure that is missing or different. Figures that nobody expects are ignored. */
export function differences(expected: unknown, actual: unknown, path: string[] = []): string[] {
  const where = path.join('.');
  if (actual === undefined) return [`${where}: the rules give no such figure`];
  if (Array.isArray(expected) && Array.isArray(actual) && expected.length !== actual.length) {
    return [`${where}: expected ${expected.length} entries, got ${actual.length}`];
  }
  if (hasParts(expected) && hasParts(actual)) {
    return Object.entries(expected).flatMap(([key, figure]) => differences(figure, actual[key], [...path, key]));
  }
  return expected === actual ? [] : [`${where}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
}

function hasParts(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
