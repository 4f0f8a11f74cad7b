import type { ImportAnswers, ImportQuestion, QuestionKind } from '@smart-meter/core/api/imports';
import { FileError, quoted } from '@smart-meter/tables/file-error';

const MAX_SUBJECT_LENGTH = 200;

const TEXTS: Record<QuestionKind, (subject: string) => string> = {
  date_order: (cell) => `Does ${quoted(cell)} begin with the day or the month?`,
  decimal_mark: (cell) => `Does ${quoted(cell)} have decimals or thousands?`,
  clock: (time) => `The clocks skipped ${time}. Does the file keep standard time, or UTC?`,
  column: (name) => `What does ${quoted(name)} hold?`,
  unit: (name) => `What is the unit of ${quoted(name)}?`,
  counting: (name) => `Is ${quoted(name)} the energy of each row, or a running total?`,
  had_solar: () => 'The file has only consumption. Did the site have solar at that time?',
  connection: () => 'The file has several connections. Which is this site?',
};

const idOf = (kind: QuestionKind, place?: number) => (place ? `${kind}_${place}` : kind);

/** Collects what a file leaves in doubt, and gives the answers that there are. */
export class Interview {
  readonly open: ImportQuestion[] = [];

  constructor(private readonly answers: ImportAnswers) {}

  /** `place` tells questions of one kind apart. Undefined while there is no answer. */
  ask<Value extends string>(
    kind: QuestionKind,
    subject: string,
    choices: readonly (Value | { value: Value; means: string })[],
    place?: number,
  ) {
    const id = idOf(kind, place);
    const options = choices.map((each) => (typeof each === 'string' ? { value: each } : each));
    const answer = this.answers[id];
    if (answer === undefined) {
      const text = TEXTS[kind](subject);
      this.open.push({ id, kind, subject: subject.slice(0, MAX_SUBJECT_LENGTH), text, options });
      return undefined;
    }
    const chosen = options.find(({ value }) => value.toLowerCase() === answer.toLowerCase());
    if (chosen) return chosen.value;
    throw new FileError(`${id}: expected one of ${options.map(({ value }) => value).join(', ')}`);
  }

  hasAnswer(kind: QuestionKind, place: number) {
    return this.answers[idOf(kind, place)] !== undefined;
  }

  /** The only one of `names`, or the one that was chosen. */
  connectionAmong(names: string[]) {
    return names.length > 1 ? this.ask('connection', '', names) : names[0];
  }
}
