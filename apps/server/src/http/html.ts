import { createHash } from 'node:crypto';

/** Markup that is already safe. Anything else that goes into `html` is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

const escaped = (part: Markup | string | false | undefined) =>
  part instanceof Markup
    ? part.text
    : (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export const html = (literals: TemplateStringsArray, ...parts: Parameters<typeof escaped>[0][]) =>
  new Markup(String.raw({ raw: literals }, ...parts.map(escaped)));

export const joined = (parts: readonly Markup[]) =>
  new Markup(parts.map(({ text }) => text).join(''));

/** Lets a page's policy allow exactly this inline style or script. */
export const hashSource = (text: string) =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
