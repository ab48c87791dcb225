/** Something the operator can mend. Its message is one sentence with the remedy, shown without a stack. */
export class StartupError extends Error {}

export function exitWithReason(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
