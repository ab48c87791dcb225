export type Path = string[];

export function withValueAt(whole, [key, ...rest]: Path, value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: withValueAt(whole[key], rest, value),
  });
}

/** Every text, number and truth value in an input, with the way to it. */
export function leavesOf(value, path: Path = []): { value: unknown; path: Path }[] {
  if (typeof value !== 'object') return [{ value, path }];
  return Object.entries(value ?? {}).flatMap(([key, inner]) => leavesOf(inner, [...path, key]));
}
