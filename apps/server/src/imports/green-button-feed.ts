import { FileError } from '@smart-meter/tables/file-error';
import { textPieces } from '@smart-meter/tables/text-pieces';
import { SaxesParser } from 'saxes';

const MAX_DEPTH = 32;
const MAX_ENTRIES = 200_000;
const RESOURCES = ['UsagePoint', 'MeterReading', 'ReadingType', 'IntervalBlock'] as const;
const FIELDS = new Set([
  'uom',
  'flowDirection',
  'powerOfTenMultiplier',
  'accumulationBehaviour',
  'commodity',
]);

export interface IntervalReading {
  /** Unix seconds, and seconds. */
  start: number;
  duration: number;
  value: number;
  line: number;
}

/** An Atom entry. Its links say which other entries it belongs to. */
export interface Entry {
  resource?: (typeof RESOURCES)[number];
  self: string;
  up: string;
  related: string[];
  fields: Record<string, number>;
  readings: IntervalReading[];
}

const newEntry = (): Entry => ({ self: '', up: '', related: [], fields: {}, readings: [] });
/** Utilities choose their own prefixes, and some do not declare them. */
const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** The entries of a Green Button (NAESB ESPI) feed that describe or hold readings. */
export async function entriesOf(bytes: Uint8Array) {
  const parser = new SaxesParser({ xmlns: false });
  const entries: Entry[] = [];
  let entry = newEntry();
  let reading: IntervalReading | undefined;
  let depth = 0;
  let text = '';
  const refuse = (message: string) => {
    throw FileError.at(parser.line, message);
  };

  parser.on('doctype', () => refuse('XML with a DOCTYPE or entities is not read'));
  parser.on('error', ({ message }) =>
    refuse(`the XML is damaged: ${message.slice(0, 120).replace(/^\S+ /, '')}`),
  );
  parser.on('text', (content) => (text = content));
  parser.on('opentag', ({ name, attributes: { rel, href = '' } }) => {
    if (++depth > MAX_DEPTH) refuse(`XML may nest at most ${MAX_DEPTH} levels deep`);
    const tag = localName(name);
    text = '';
    if (tag === 'entry') entry = newEntry();
    else if (tag === 'IntervalReading') {
      reading = { start: NaN, duration: NaN, value: NaN, line: parser.line };
    } else if (tag !== 'link') entry.resource ??= RESOURCES.find((each) => each === tag);
    else if (rel === 'self') entry.self = href;
    else if (rel === 'up') entry.up = href;
    else if (rel === 'related') entry.related.push(href);
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    const tag = localName(name);
    if (reading && (tag === 'start' || tag === 'duration' || tag === 'value')) {
      reading[tag] = text.trim() ? Number(text) : NaN;
    } else if (reading && tag === 'IntervalReading') {
      entry.readings.push(reading);
      reading = undefined;
    } else if (FIELDS.has(tag)) entry.fields[tag] ??= Number(text);
    else if (tag === 'entry' && entry.resource && entries.push(entry) > MAX_ENTRIES) {
      refuse(`over ${MAX_ENTRIES} entries`);
    }
  });

  let isFirst = true;
  for await (const piece of textPieces(bytes)) {
    parser.write(isFirst ? piece.trimStart() : piece);
    isFirst = false;
  }
  parser.close();
  return entries;
}
