import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { hashSource, html, joined, Markup } from './html';

/** A table. Without `head`, each row is a name and its value. */
export interface ReportSection {
  title: string;
  head?: readonly string[];
  rows: readonly (readonly string[])[];
  note?: string;
}

export interface Report {
  title: string;
  subtitle: string;
  /** The one sentence that a reader should take away. */
  conclusion?: { text: string; tone: 'good' | 'warning' };
  sections: readonly ReportSection[];
}

const STYLE = `
@page { size: A4; margin: 14mm; }
body { max-width: 44rem; margin: 2rem auto; padding: 0 1.25rem; color: #1a1a1c; background: #fff;
  font: 14px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 1.9em; font-weight: 800; letter-spacing: -0.02em; }
h2 { margin: 1.5em 0 0.3em; font-size: 1.15em; break-after: avoid; }
p { margin: 0.4em 0; color: #66656a; }
.good, .warning { margin-top: 1em; padding: 0.7em 1em; border-radius: 12px; font-weight: 600; }
.good { color: #1e7a35; background: #e8f8ee; }
.warning { color: #8a4b00; background: #fff2e5; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 0.35em 0.6em 0.35em 0; border-bottom: 1px solid #e4e4e7; text-align: left; vertical-align: top; }
th { font-weight: 600; }
thead th { color: #66656a; }
@media print { body { margin: 0; padding: 0; font-size: 12px; } }`;

const POLICY = `default-src 'none'; style-src ${hashSource(STYLE)}; frame-ancestors 'none'`;

const rowOf = ([name, ...values]: readonly string[]) =>
  html`<tr>
    <th scope="row">${name}</th>
    ${joined(values.map((value) => html`<td>${value}</td>`))}
  </tr>`;

const headOf = (names: readonly string[]) =>
  html`<thead>
    <tr>
      ${joined(names.map((name) => html`<th scope="col">${name}</th>`))}
    </tr>
  </thead>`;

const sectionOf = ({ title, head, rows, note }: ReportSection) =>
  html`<h2>${title}</h2>
    ${
      rows.length > 0 &&
      html`<table>
        ${head && headOf(head)}
        <tbody>
          ${joined(rows.map(rowOf))}
        </tbody>
      </table>`
    }
    ${!!note && html`<p>${note}</p>`}`;

/** The `response` of a route that ends in `sendReport`. */
export const reportResponse = { 200: { content: { 'text/html': { schema: z.any() } } } };

/** One page that needs no other file, so that it can be saved, mailed and printed. */
export function sendReport(reply: FastifyReply, { title, subtitle, conclusion, sections }: Report) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${subtitle}</title>
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          <p>${subtitle}</p>
          ${conclusion && html`<p class="${conclusion.tone}">${conclusion.text}</p>`}
          ${joined(sections.map(sectionOf))}
        </main>
      </body>
    </html>`;
  // The app tells a report from a captive portal's page by its disposition.
  return reply
    .header('content-disposition', 'inline')
    .header('access-control-expose-headers', 'content-disposition')
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(page.text);
}
