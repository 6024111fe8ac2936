import { setTimeout as sleep } from 'node:timers/promises';

/** `npm run drill` is the full form, and `npm test` the short one. */
export const isFull = process.env.DRILL === 'full';

export const PATIENCE_MS = 120_000;

/** Waits until `check` neither throws nor answers false. */
export async function eventually(what: string, check: () => unknown) {
  const deadline = Date.now() + PATIENCE_MS;
  for (let cause: unknown; ; await sleep(50)) {
    try {
      if ((await check()) !== false) return;
    } catch (error) {
      cause = error;
    }
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`, { cause });
  }
}
