import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ServiceUnavailableError } from '../http/errors.js';

/** Leaves half the cores, and half of libuv's four threads, to the routes that read data. */
const DEFAULT_THREAD_COUNT = availableParallelism() >= 4 ? 2 : 1;

/**
 * Starts a pool of worker threads. `timeoutMs` covers queueing and rendering, and on expiry the
 * thread is terminated. At most `maxQueueLength` renders wait for a thread.
 */
export function createRenderer({
  threadCount = DEFAULT_THREAD_COUNT,
  maxQueueLength = 32,
  timeoutMs = 15_000,
} = {}) {
  // No two renders share an input, so the operation cache of libvips would only hold memory.
  sharp.cache(false);

  const pool = new Piscina({
    filename: new URL('./renderWorker.js', import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  let pendingCount = 0;

  /** Resolves to the file's bytes. `graphicInput` comes from `loadGraphicInput`. */
  async function render(graphicInput, format) {
    if (pendingCount >= threadCount + maxQueueLength) {
      throw new ServiceUnavailableError('renderer_busy', 'The render queue is full.');
    }
    const signal = AbortSignal.timeout(timeoutMs);
    pendingCount += 1;
    try {
      return Buffer.from(await pool.run({ graphicInput, format }, { signal }));
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new ServiceUnavailableError('render_timeout', `Rendering exceeded ${timeoutMs} ms.`);
    } finally {
      pendingCount -= 1;
    }
  }

  return { render, close: () => pool.destroy() };
}
