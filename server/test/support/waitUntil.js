import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 60_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  for (;;) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
