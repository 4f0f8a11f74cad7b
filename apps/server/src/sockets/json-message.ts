import { isTooDeep, MAX_DEPTH } from '../http/nesting';

export class Unreadable {
  constructor(
    readonly code: 'too_deep' | 'invalid_json',
    readonly message: string,
  ) {}
}

export function parseMessage(json: Buffer): { type?: unknown } | Unreadable {
  if (isTooDeep(json)) {
    return new Unreadable('too_deep', `a message may nest at most ${MAX_DEPTH} levels deep`);
  }
  try {
    const value: unknown = JSON.parse(json.toString());
    if (typeof value === 'object' && value !== null && !Array.isArray(value)) return value;
    return new Unreadable('invalid_json', 'expected a JSON object');
  } catch (error) {
    return new Unreadable('invalid_json', (error as Error).message.slice(0, 200));
  }
}
