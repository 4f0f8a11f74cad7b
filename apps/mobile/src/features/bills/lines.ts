import type { Bill, BillLine } from '@smart-meter/core/api/bills';
import { dateText } from '@/lib/dates';
import { kWhText, moneyText, numberText, unitPriceText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { cycleText } from './cycles';

const SECTIONS = ['energy', 'export', 'charges', 'taxes', 'yearEnd'] as const;

function sectionOf(line: BillLine): (typeof SECTIONS)[number] {
  if (line.kind === 'export') return line.basis === 'bank_payout' ? 'yearEnd' : 'export';
  if (line.kind === 'tax') return 'taxes';
  return line.kind === 'energy' ? 'energy' : 'charges';
}

export const billedKWhText = (kWh: string) => kWhText(Math.round(Number(kWh) * 1000));
export const kWText = (kW: string) => i18n.t('bills:kW', { value: numberText(kW, 2) });

type Window = NonNullable<Extract<BillLine, { kind: 'energy' }>['window']>;

function windowText({ index, from, to, others }: Window) {
  const isAllDay = /^(00|24):00(00|24):00$/.test(from + to);
  const first = isAllDay ? i18n.t('bills:lines.window', { number: index + 1 }) : `${from}–${to}`;
  return others ? i18n.t('bills:lines.windows', { first, others }) : first;
}

const hasOwnTimes = (line: BillLine) => 'window' in line || 'series' in line;

/** `neighbours` are the lines under the same heading. */
export function nameOf(line: BillLine, neighbours: readonly BillLine[] = []) {
  if (line.kind === 'tax') return line.name;
  if (line.kind !== 'energy' && line.kind !== 'export') return i18n.t(`bills:lines.${line.kind}`);
  if (line.kind === 'export' && line.basis !== 'sold') return i18n.t(`bills:lines.${line.basis}`);
  const { window, tier, series } = line;
  const parts = [
    series && i18n.t('bills:lines.market'),
    window && windowText(window),
    tier && i18n.t('bills:lines.tier', { tier }),
  ].filter(Boolean);
  const plain = neighbours.some(hasOwnTimes) ? 'otherTimes' : line.kind;
  return parts.join(' · ') || i18n.t(`bills:lines.${plain}`);
}

function rateOf(line: BillLine, currency: string) {
  if (line.kind === 'tax')
    return i18n.t('bills:rates.percent', { value: numberText(line.percent) });
  if (line.kind === 'minimum') {
    return i18n.t('bills:rates.minimum', { amount: moneyText(line.minimum, currency) });
  }
  if (line.kind === 'fixed' || line.price === undefined) return undefined;
  const price = unitPriceText(line.price, currency);
  if (line.kind === 'standing') return i18n.t('bills:rates.day', { price });
  if (line.kind === 'demand') return i18n.t(`bills:rates.demand.${line.per}`, { price });
  return i18n.t(line.series ? 'bills:rates.mean' : 'bills:rates.kWh', { price });
}

/** The price, and its days where prices changed inside the cycle. */
export function termsOf(line: BillLine, currency: string) {
  const { from, to } = line;
  return [rateOf(line, currency), from && to && cycleText({ from, to })].filter(Boolean).join('\n');
}

export function quantityOf(line: BillLine) {
  if (line.kind === 'demand')
    return `${kWText(line.kW)}\n${dateText(line.peakDate, 'dayAndMonth')}`;
  if (line.kind === 'standing') return i18n.t('bills:days', { count: line.days });
  return 'kWh' in line && line.kWh !== undefined ? billedKWhText(line.kWh) : undefined;
}

/** Why a bill prices less than was imported; undefined where it prices all of it. */
export function coveredText({ importKWh, lines, opening, bankedKWh }: Bill) {
  const kWh = lines.reduce(
    (left, line) => (line.kind === 'energy' ? left - Number(line.kWh) : left),
    Number(importKWh),
  );
  if (kWh < 0.01) return undefined;
  const by = Number(bankedKWh) < Number(opening.bankedKWh) ? 'bank' : 'export';
  return i18n.t(`bills:covered.${by}`, { energy: billedKWhText(kWh.toFixed(3)) });
}

/** What makes two lines, of a bill and of its twin without solar, the same charge. */
function identityOf(line: BillLine) {
  const priced = line.kind === 'energy' || line.kind === 'export' ? line : undefined;
  const [window, tier] = [priced?.window?.index ?? -1, priced?.tier ?? 0].map(
    (place) => place + 101,
  );
  const name = line.kind === 'tax' ? line.name : line.kind === 'export' ? line.basis : line.kind;
  return [line.from, window, tier, priced?.series, name].join();
}

export interface BillRow {
  key: string;
  /** The first of `cells` that is there, which names the row. */
  line: BillLine;
  /** One for each bill; missing where that bill has no such charge. */
  cells: (BillLine | undefined)[];
}

/** Lays bills side by side, charge by charge, under the headings of a paper bill. */
export function sectionsOf(bills: readonly (readonly BillLine[])[]) {
  const rows: BillRow[] = [];
  bills.forEach((lines, column) => {
    for (const line of lines) {
      const identity = `${sectionOf(line)} ${identityOf(line)} `;
      const row = rows.find(({ key, cells }) => key.startsWith(identity) && !cells[column]);
      if (row) row.cells[column] = line;
      else {
        const cells = bills.map((_, each) => (each === column ? line : undefined));
        rows.push({ key: identity + rows.length, line, cells });
      }
    }
  });
  return SECTIONS.flatMap((section) => {
    const own = rows.filter(({ line }) => sectionOf(line) === section);
    // A tier that only the bill without solar reaches belongs beside its neighbours.
    if (section === 'energy') own.sort((one, other) => (one.key < other.key ? -1 : 1));
    return own.length > 0 ? [{ section, rows: own }] : [];
  });
}
