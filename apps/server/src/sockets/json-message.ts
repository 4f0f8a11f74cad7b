const MAX_MESSAGE_DEPTH = 8;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  0x22, 0x5c, 0x5b, 0x5d, 0x7b, 0x7d,
];

/** Looks at the bytes, so that the parser never builds a deep tree. */
function isTooDeep(json: Buffer) {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === QUOTE) inString = !inString;
    else if (inString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if ((byte === OPEN_LIST || byte === OPEN_OBJECT) && ++depth > MAX_MESSAGE_DEPTH)
      return true;
  }
  return false;
}

export class Unreadable {
  constructor(
    readonly code: 'too_deep' | 'invalid_json',
    readonly message: string,
  ) {}
}

export function parseMessage(json: Buffer): { type?: unknown } | Unreadable {
  if (isTooDeep(json)) {
    return new Unreadable(
      'too_deep',
      `a message may nest at most ${MAX_MESSAGE_DEPTH} levels deep`,
    );
  }
  try {
    const value: unknown = JSON.parse(json.toString());
    if (typeof value === 'object' && value !== null && !Array.isArray(value)) return value;
    return new Unreadable('invalid_json', 'expected a JSON object');
  } catch (error) {
    return new Unreadable('invalid_json', (error as Error).message.slice(0, 200));
  }
}
