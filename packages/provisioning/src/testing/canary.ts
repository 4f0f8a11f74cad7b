/** With spaces and signs, so that each encoding of them is a different text. */
export const CANARIES = { wrong: 'wrong canary/é&1', right: 'right canary/é&2' };

function formsOf(secret: string): Record<string, string | Buffer> {
  const bytes = Buffer.from(secret);
  const forms: Record<string, string | Buffer> = {
    plain: bytes,
    'Latin-1': Buffer.from(secret, 'latin1'),
    'UTF-16': Buffer.from(secret, 'utf16le'),
    'escaped JSON': secret.replace('é', '\\u00e9'),
    'upper-case escaped JSON': secret.replace('é', '\\u00E9'),
    hex: bytes.toString('hex'),
    'upper-case hex': bytes.toString('hex').toUpperCase(),
    URL: encodeURIComponent(secret),
    'whole URL': encodeURI(secret),
    form: new URLSearchParams({ '': secret }).toString().slice(1),
  };
  // Inside a longer message, base64 can meet the secret at any of three offsets.
  for (const skip of [0, 1, 2]) {
    const groups = bytes.subarray(skip, bytes.length - ((bytes.length - skip) % 3));
    forms[`base64 +${skip}`] = groups.toString('base64');
    forms[`base64url +${skip}`] = groups.toString('base64url');
  }
  return forms;
}

const FORMS = Object.values(CANARIES).flatMap((secret) => Object.values(formsOf(secret)));

/** The names of the places that hold either canary, in any form. No place may be empty. */
export function leakingPlaces(places: Record<string, (string | Uint8Array)[]>) {
  return Object.keys(places).filter((name) => {
    const content = Buffer.concat(places[name].map((part) => Buffer.from(part)));
    if (content.length === 0) throw new Error(`nothing was recorded of ${name}`);
    return FORMS.some((form) => content.includes(form));
  });
}
