class Detour extends Error {
  constructor(readonly work: () => Promise<unknown>) {
    super('Slow work was asked for outside an operation');
  }
}

/**
 * For work that needs no database and may wait a second or more, such as reading a face. The first call for an input
 * rolls the operation back and frees its connection. Once the work is done the handler runs again, and gets the result.
 */
export function defineSlowWork<Input extends object, Result>() {
  const done = new WeakMap<Input, { result: Result }>();
  return (input: Input, work: () => Promise<Result>): Result => {
    const known = done.get(input);
    if (!known) throw new Detour(async () => done.set(input, { result: await work() }));
    return known.result;
  };
}

export async function allowingSlowWork<Output>(attempt: () => Promise<Output>): Promise<Output> {
  try {
    return await attempt();
  } catch (error) {
    if (!(error instanceof Detour)) throw error;
    await error.work();
    return attempt();
  }
}
