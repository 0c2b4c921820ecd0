import { hash } from 'node:crypto';

/** Returns a function that gives a repeatable sequence of integers from 0 to `limit` − 1. */
export function createIntegerGenerator(seed: string): (limit: number) => number {
  let callCount = 0;
  return (limit) => hash('sha256', `${seed}:${callCount++}`, 'buffer').readUInt32BE() % limit;
}
