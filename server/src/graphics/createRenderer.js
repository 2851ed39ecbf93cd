import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ServiceUnavailableError } from '../http/errors.js';

/** Leaves half the cores, and half of libuv's four threads, to the routes that read data. */
const DEFAULT_THREAD_COUNT = availableParallelism() >= 4 ? 2 : 1;

/**
 * Starts a pool of worker threads. At most `maxQueueLength` renders wait for a thread, each for at
 * most `maxWaitMs`. A render that then runs longer than `timeoutMs` has its thread terminated.
 */
export function createRenderer({
  threadCount = DEFAULT_THREAD_COUNT,
  maxQueueLength = 32,
  maxWaitMs = 10_000,
  timeoutMs = 15_000,
} = {}) {
  // No two renders share an input, so the operation cache of libvips would only hold memory.
  sharp.cache(false);

  const pool = new Piscina({
    filename: new URL('./renderWorker.js', import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
    // On Linux, the scheduler then prefers requests and PostgreSQL to a render.
    niceIncrement: 10,
  });
  // The queue is outside the pool so that waiting does not count towards `timeoutMs`. Otherwise an
  // overload would terminate every thread just after its render started, and none would finish.
  const enqueue = pLimit(threadCount);

  async function runWithTimeout(task) {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return Buffer.from(await pool.run(task, { signal }));
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new ServiceUnavailableError('render_timeout', `Rendering exceeded ${timeoutMs} ms.`);
    }
  }

  /** Resolves to the file's bytes. `graphicInput` comes from `loadGraphicInput`. */
  async function render(graphicInput, format) {
    if (enqueue.activeCount + enqueue.pendingCount >= threadCount + maxQueueLength) {
      throw new ServiceUnavailableError('renderer_busy', 'The render queue is full.');
    }
    const enqueueTime = performance.now();
    return enqueue(() => {
      if (performance.now() - enqueueTime > maxWaitMs) {
        throw new ServiceUnavailableError('renderer_busy', `The render waited ${maxWaitMs} ms.`);
      }
      return runWithTimeout({ graphicInput, format });
    });
  }

  return { render, close: () => pool.destroy() };
}
