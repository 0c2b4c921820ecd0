import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const CHUNK_SIZE_BYTES = 64 * 1024;

/**
 * Yields what `writeContent` writes, through a temporary file, so that the producer never waits for a slow consumer. It throws
 * the producer's error, and aborts the producer if the consumer stops early.
 */
export async function* spoolThroughFile(
  writeContent: (output: Writable, signal: AbortSignal) => Promise<void>,
): AsyncGenerator<Buffer> {
  const filePath = path.join(tmpdir(), `company-manager-export-${randomUUID()}`);
  await using input = await open(filePath, 'wx+', 0o600);
  const output = createWriteStream(filePath);
  await once(output, 'ready');
  // The open descriptors keep the data, so not even a killed process leaves a file behind.
  await rm(filePath);

  const controller = new AbortController();
  const state = { isComplete: false };
  Promise.all([writeContent(output, controller.signal), finished(output)]).then(
    () => (state.isComplete = true),
    (error: unknown) => controller.abort(error),
  );

  try {
    while (true) {
      controller.signal.throwIfAborted();
      const wasComplete = state.isComplete;
      const { buffer, bytesRead } = await input.read({ buffer: Buffer.allocUnsafe(CHUNK_SIZE_BYTES) });
      if (bytesRead > 0) {
        yield buffer.subarray(0, bytesRead);
      } else if (wasComplete) {
        return;
      } else {
        await setTimeout(POLL_INTERVAL_MS);
      }
    }
  } finally {
    controller.abort();
    output.destroy();
  }
}
