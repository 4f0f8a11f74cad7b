import { HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS, SECOND_MS } from '../clock';
import type { ChannelValues } from '../frame';
import { LIVE_WINDOW_MS } from '../link/live-window';
import { hasSolar, PHASES } from '../meter';
import { NOISE_W } from '../power/figures';
import { Instant } from './clamp-rules';
import { CloudRule, type CloudListener } from './cloud-rule';
import type { JudgedSite } from './judged-site';
import { DEAD_BELOW_VOLTS } from './limits';
import { nominalVoltsOf, sensedVoltsClass, type VoltsClass } from './nominal-volts';
import { isPass, type Figures, type Observation, type Topic, type Verdict } from './observations';
import { judgeMeanVolts, judgeReadingVolts, SHORTEST_MEAN_MS } from './voltage-rules';

const SLOW_VERDICTS: readonly Verdict[] = [
  'voltage_low',
  'voltage_high',
  'clamp_wrong_phase',
  'clamp_unplugged',
  'unclear',
];

/** A verdict counts once every reading of this span has given it. */
const holdMsOf = (verdict: Verdict) =>
  verdict === 'passed' || !SLOW_VERDICTS.includes(verdict) ? 30 * SECOND_MS : MINUTE_MS;

/** Where each topic's runs begin. A topic of the phases has three. */
const RUNS = { level: 0, mean: 3, grid: 6, solar: 9, surplus: 12, position: 15, battery: 16 };
type LiveTopic = keyof typeof RUNS & Topic;
const RUN_COUNT = 17;

// Offsets into `times`, which holds only numbers, so that a reading allocates nothing.
const SINCE = 0;
const PASSED_AT = RUN_COUNT;
const VOLTS_SUM = 2 * RUN_COUNT;
const VOLTS_COUNT = VOLTS_SUM + 3;
const MEAN_SINCE = VOLTS_COUNT + 3;
const LAST_AT = MEAN_SINCE + 1;
const REPEAT_AT = LAST_AT + 1;
const NO_TIMES = Array.from({ length: REPEAT_AT + 1 }, () => -0);

const instant = new Instant();

/**
 * Judges one meter's readings under one unchanging site. It says a verdict when that has held,
 * and again each hour for as long as it does.
 */
export class ReadingWatch implements CloudListener {
  /** Set if a reading has chosen it. */
  voltsClass: VoltsClass | undefined;
  private nominalVolts: number;
  private news: Observation[] | undefined;
  private readonly phases: readonly number[];
  private readonly clouds: CloudRule | undefined;
  private readonly times = NO_TIMES.slice();
  /** The verdict of each run, and then the one last said. */
  private readonly verdicts = new Array<Verdict | undefined>(2 * RUN_COUNT).fill(undefined);

  constructor(private readonly site: JudgedSite) {
    this.phases = site.phasesInUse.map((phase) => PHASES.indexOf(phase));
    this.nominalVolts = site.nominalVolts;
    if (hasSolar(site.kind)) this.clouds = new CloudRule();
  }

  /** Returns whether there is news. */
  observe(at: number, reading: ChannelValues) {
    const { site, phases, times, clouds } = this;
    if (Math.floor(at / QUARTER_HOUR_MS) !== Math.floor(this.lastAt / QUARTER_HOUR_MS)) {
      this.judgeMeans(at);
    }
    if (at - this.lastAt > LIVE_WINDOW_MS) {
      this.verdicts.fill(undefined, 0, RUN_COUNT);
      times.fill(0, VOLTS_SUM, MEAN_SINCE)[MEAN_SINCE] = at;
    }
    times[LAST_AT] = at;
    if (at >= (times[REPEAT_AT] ?? 0)) {
      this.verdicts.fill(undefined, RUN_COUNT);
      times[REPEAT_AT] = at + HOUR_MS;
    }

    if (site.choosesVoltsClass && !this.voltsClass && reading.volts) {
      this.voltsClass = sensedVoltsClass(reading.volts);
      this.nominalVolts = nominalVoltsOf(site.nominalVolts, this.voltsClass);
    }

    instant.take(reading, site, phases);
    let looksLikeBattery = false;
    for (const phase of phases) {
      const volts = reading.volts?.[phase];
      if (volts !== undefined) this.takeVolts(phase, volts);
      this.hold('grid', phase, instant.gridClamp(phase));
      this.hold('surplus', phase, instant.surplus(phase));
      if (clouds) this.hold('solar', phase, instant.solarClamp(phase));
      looksLikeBattery ||= instant.looksLikeBattery(phase);
    }
    this.hold('battery', 0, looksLikeBattery ? 'like_battery' : undefined);
    if (clouds) {
      this.hold('position', 0, this.exportsThroughSoundClamp(reading) ? 'passed' : undefined);
      clouds.take(at, reading, site, phases, this);
    }
    return this.news !== undefined;
  }

  takeNews() {
    const { news = [] } = this;
    this.news = undefined;
    return news;
  }

  /** Says every verdict that still holds again, as after news that could not be stored. */
  repeatSoon() {
    this.times[REPEAT_AT] = this.lastAt + LIVE_WINDOW_MS;
  }

  concluded(topic: 'grid' | 'position' | 'battery', phase: number, verdict: Verdict) {
    this.say(topic, phase, verdict, this.lastAt);
  }

  private get lastAt() {
    return this.times[LAST_AT] ?? 0;
  }

  /** A clamp that imports in the dark and exports in the sun is not on the load side. */
  private exportsThroughSoundClamp({ grid, solar }: ChannelValues) {
    for (const phase of this.phases) {
      const exports = (grid[phase] ?? 0) < -NOISE_W && (solar?.[phase] ?? 0) > NOISE_W;
      if (exports && this.times[PASSED_AT + RUNS.grid + phase]) return true;
    }
    return false;
  }

  private takeVolts(phase: number, volts: number) {
    const { times } = this;
    this.hold('level', phase, judgeReadingVolts(volts, this.nominalVolts), volts);
    if (volts < DEAD_BELOW_VOLTS) return;
    times[VOLTS_SUM + phase] = (times[VOLTS_SUM + phase] ?? 0) + volts;
    times[VOLTS_COUNT + phase] = (times[VOLTS_COUNT + phase] ?? 0) + 1;
  }

  /** The log has the same means, but only from firmware that logs its phases. */
  private judgeMeans(at: number) {
    const { times } = this;
    const since = times[MEAN_SINCE] ?? at;
    for (const phase of this.lastAt - since >= SHORTEST_MEAN_MS ? this.phases : []) {
      const count = times[VOLTS_COUNT + phase];
      if (!count) continue;
      const volts = (times[VOLTS_SUM + phase] ?? 0) / count;
      const verdict = judgeMeanVolts(volts, this.nominalVolts);
      this.say('mean', phase, verdict, since, { volts: Math.round(volts * 10) / 10 });
    }
    times.fill(0, VOLTS_SUM, MEAN_SINCE)[MEAN_SINCE] = at;
  }

  private hold(topic: LiveTopic, phase: number, verdict: Verdict | undefined, volts?: number) {
    const { times, verdicts } = this;
    const run = RUNS[topic] + phase;
    if (verdicts[run] !== verdict) {
      verdicts[run] = verdict;
      times[SINCE + run] = this.lastAt;
    }
    const since = times[SINCE + run] ?? 0;
    if (!verdict || this.lastAt - since < holdMsOf(verdict)) return;
    if (verdict === verdicts[RUN_COUNT + run]) {
      if (isPass(verdict)) times[PASSED_AT + run] = this.lastAt;
      return;
    }
    const asksPanels = topic === 'grid' && verdict === 'clamp_reversed' && hasSolar(this.site.kind);
    this.say(topic, phase, verdict, since, asksPanels ? { asksPanels } : { volts });
  }

  private say(topic: LiveTopic, phase: number, verdict: Verdict, since: number, figures?: Figures) {
    const { times, verdicts, lastAt: at } = this;
    const run = RUNS[topic] + phase;
    if (isPass(verdict)) times[PASSED_AT + run] = at;
    if (verdict === verdicts[RUN_COUNT + run]) return;
    verdicts[RUN_COUNT + run] = verdict;
    const passedAt = times[PASSED_AT + run];
    const ofPhase = run < RUNS.position ? PHASES[phase] : undefined;
    (this.news ??= []).push({ topic, phase: ofPhase, verdict, since, at, passedAt, figures });
  }
}
