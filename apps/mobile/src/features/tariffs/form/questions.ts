/** What the form asks beyond two prices, in order, and the fields that answer each question. */
const FIELDS = {
  tiers: ['tiers', 'tierRule'],
  windows: ['windows', 'holidays'],
  market: ['dynamic'],
  export: ['offset', 'surplus', 'yearStarts', 'exportTiers'],
  fixed: ['standingChargePerDay', 'fixedCharge', 'minimumCharge'],
  demand: ['demand'],
  taxes: ['taxes'],
  cycle: ['cycle'],
};

export type Question = keyof typeof FIELDS;
export const QUESTIONS = Object.keys(FIELDS) as Question[];

export function questionOf(field: string) {
  const [name = '', part] = field.split('.');
  return QUESTIONS.find((question) =>
    name === 'refused' ? part === question : FIELDS[question].includes(name),
  );
}

/** The questions that hold any of a form's errors. */
export function questionsWith(errors: { refused?: object }) {
  const fields = [
    ...Object.keys(errors),
    ...Object.keys(errors.refused ?? {}).map((question) => `refused.${question}`),
  ];
  return QUESTIONS.filter((question) => fields.some((field) => questionOf(field) === question));
}
