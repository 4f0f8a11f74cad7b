/** `count` rows from `start`, `minutes` apart, with times in UTC. */
export function csvOf(
  header: string,
  start: string,
  minutes: number,
  count: number,
  cells: (row: number) => unknown,
) {
  const timeOf = (row: number) =>
    new Date(Date.parse(start) + row * minutes * 60_000).toISOString();
  const rows = Array.from({ length: count }, (_, row) => `${timeOf(row)},${cells(row)}`);
  return `Start,${header}\n${rows.join('\n')}\n`;
}

interface Channel {
  usagePoint?: string;
  type: Record<string, number>;
  /** Unix seconds, seconds and value. */
  readings: number[][];
}

export function greenButtonOf(...channels: Channel[]) {
  const entry = (links: Record<string, string>, content: string) =>
    `<entry>${Object.entries(links)
      .map(([rel, href]) => `<link rel="${rel}" href="${href}"/>`)
      .join('')}<content>${content}</content></entry>`;
  const tag = (name: string, inner: unknown) => `<espi:${name}>${inner}</espi:${name}>`;
  const entries = channels.flatMap(({ usagePoint = '1', type, readings }, index) => {
    const owner = `UsagePoint/${usagePoint}/MeterReading/${index}`;
    const block = readings.map(([start, duration, value]) =>
      tag(
        'IntervalReading',
        tag('timePeriod', tag('duration', duration) + tag('start', start)) + tag('value', value),
      ),
    );
    const fields = Object.entries(type).map(([name, code]) => tag(name, code));
    return [
      entry({ up: `${owner}/IntervalBlock` }, tag('IntervalBlock', block.join('\n'))),
      entry({ self: owner, related: `ReadingType/${index}` }, tag('MeterReading', '')),
      entry({ self: `ReadingType/${index}` }, tag('ReadingType', fields.join(''))),
    ];
  });
  return `<?xml version="1.0"?>\n<feed xmlns:espi="http://naesb.org/espi">${entries.join('\n')}</feed>`;
}
