import { ApiError } from './api-error';

const MAX_AT_ONCE = 3;
const RETRY_AFTER_SECONDS = 5;

/** A file is held in memory while it is read, so a node takes a few at a time, and one an account. */
export function limitReading() {
  const readers = new Set<string>();
  return async <Result>(userId: string, read: () => Promise<Result>) => {
    if (readers.has(userId) || readers.size >= MAX_AT_ONCE) {
      const message = 'Another file is being read. Try again in a moment.';
      throw new ApiError('rate_limited', message, RETRY_AFTER_SECONDS);
    }
    readers.add(userId);
    return read().finally(() => readers.delete(userId));
  };
}
