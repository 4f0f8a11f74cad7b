import { data as isoList } from 'currency-codes';
import * as z from 'zod';

export interface Currency {
  code: string;
  name: string;
  minorDigits: number;
  countries: readonly string[];
}

/** ISO 4217 also lists metals, funds and test codes, in which nobody is billed. */
const NOT_MONEY = /^(X(AG|AU|B[A-D]|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

const NEWER_THAN_THE_LIBRARY: Currency[] = [
  {
    code: 'XCG',
    name: 'Caribbean Guilder',
    minorDigits: 2,
    countries: ['Curaçao', 'Sint Maarten'],
  },
];

const byCode = new Map(
  isoList
    .filter(({ code }) => !NOT_MONEY.test(code))
    .map<Currency>(({ code, currency, digits, countries }) => ({
      code,
      name: currency,
      minorDigits: digits,
      countries,
    }))
    .concat(NEWER_THAN_THE_LIBRARY)
    .map((currency) => [currency.code, currency]),
);

export const CURRENCIES: readonly Currency[] = [...byCode.values()];

export const findCurrency = (code: string) => byCode.get(code);

/** A stored code outlives its place on the ISO list, so an unknown one gets the usual two. */
export const minorDigitsOf = (code: string) => byCode.get(code)?.minorDigits ?? 2;

/** Accepts any letter case and gives the upper-case code. */
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => byCode.has(code), 'expected an ISO 4217 currency code, such as EUR');
