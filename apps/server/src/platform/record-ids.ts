import { v7 } from 'uuid';

/**
 * Returns a version 7 UUID. These ascend with time, so consecutive inserts share their index pages. With random ids,
 * each insert into a large index reads another page, and writes all of it to the write-ahead log.
 */
export function generateRecordId(): string {
  return v7();
}
