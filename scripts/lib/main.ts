import { constants } from 'node:os';
import { useProjectEnvironment } from './environment.ts';
import { Failure } from './run.ts';

const isUsageError = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

/** Runs a script's body in the project's environment, and turns its failure into a message and an exit status. */
export async function main(body: () => Promise<void>) {
  useProjectEnvironment();
  // Leaving through exit() lets the 'exit' listeners end what this script started.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  try {
    await body();
  } catch (error) {
    console.error(error instanceof Failure || isUsageError(error) ? `\n${error.message}` : error);
    process.exit(1);
  }
}
