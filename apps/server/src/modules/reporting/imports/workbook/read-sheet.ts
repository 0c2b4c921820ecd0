import { ApiError } from '@company-manager/contract';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MAX_INFLATED_BYTES, MAX_ROW_COUNT, type Sheet, type WorkbookErrorCode, type WorkerResult } from './sheet.ts';

const WORKER_LIMITS = { timeoutMs: 15_000, maxHeapMb: 256 };
const LIMIT_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

function createWorkbookError(code: WorkbookErrorCode): ApiError {
  switch (code) {
    case 'workbook_too_large':
      return new ApiError(code, { maxInflatedBytes: MAX_INFLATED_BYTES, maxRowCount: MAX_ROW_COUNT });
    case 'too_many_rows':
      return new ApiError(code, { maxRowCount: MAX_ROW_COUNT });
    default:
      return new ApiError(code);
  }
}

/** Parses the first visible sheet of a workbook in a worker thread. */
export async function readSheet(bytes: Uint8Array, { timeoutMs, maxHeapMb } = WORKER_LIMITS): Promise<Sheet> {
  const worker = new Worker(new URL('./sheet-worker.ts', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    // Under `node --watch`, an inherited variable makes a worker post each of its imports as a message.
    env: {},
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });
  try {
    const [result] = (await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) })) as [WorkerResult];
    if ('errorCode' in result) {
      throw createWorkbookError(result.errorCode);
    }
    return result.sheet;
  } catch (error) {
    const isLimitExceeded = error instanceof Error && 'code' in error && LIMIT_ERROR_CODES.includes(String(error.code));
    throw isLimitExceeded ? createWorkbookError('workbook_too_large') : error;
  } finally {
    await worker.terminate();
  }
}
