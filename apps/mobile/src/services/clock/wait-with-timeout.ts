/** Resolves with null if `promise` has not settled after `timeoutMs`. The operation itself continues. */
export function waitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result | null> {
  const timeout = Promise.withResolvers<null>();
  const timer = setTimeout(() => timeout.resolve(null), timeoutMs);
  return Promise.race([promise, timeout.promise]).finally(() => clearTimeout(timer));
}
