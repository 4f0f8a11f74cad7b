import type { ChannelValues } from '../frame';
import { channelOf, hasSolar, PHASES } from '../meter';
import { NOISE_W } from '../power/figures';
import type { JudgedSite } from './judged-site';
import { DEAD_BELOW_VOLTS } from './limits';
import type { Verdict } from './observations';

/** A large inverter can draw this much on one phase while it sleeps. */
const LARGE_STANDBY_W = 150;
/** Under this, a power factor is that of idle power supplies, and says nothing of the wiring. */
const TELLING_VA = 400;
/** A battery or a diverter holds the sum of the phases this near to its target. */
export const HELD_WITHIN_W = 150;
/** A clamp on the wrong phase turns the current by 120°, so a plain load reads at -0.5. */
const WRONG_PHASE_PF = { low: 0.35, high: 0.65, withLaggingLoad: 0.85 };
const SOUND_PF = 0.6;

/** One reading, and what it says of the site as a whole. Made once, and filled anew each second. */
export class Instant {
  /** Some solar clamp sees generation, whichever way it faces. */
  generates = false;
  /** The phases cancel out, as a battery makes them. */
  isHeld = false;
  private sunny = false;
  private allImport = false;
  private loadW = 0;
  /** How many phases read at a power factor near -0.5, or at +0.5 through a flipped clamp. */
  private turnedPhases = 0;
  private reading: ChannelValues = { grid: [] };
  private site!: JudgedSite;
  private phases: readonly number[] = [];

  take(reading: ChannelValues, site: JudgedSite, phases: readonly number[]) {
    this.reading = reading;
    this.site = site;
    this.phases = phases;
    let gridW = 0;
    let flowingW = 0;
    this.sunny = this.generates = false;
    this.allImport = true;
    this.loadW = this.turnedPhases = 0;
    for (const phase of phases) {
      const watts = this.gridW(phase);
      const solarW = this.solarW(phase);
      gridW += watts;
      flowingW += Math.abs(watts);
      this.loadW += watts + solarW;
      this.sunny ||= solarW > NOISE_W;
      this.generates ||= solarW > NOISE_W || solarW < -LARGE_STANDBY_W;
      this.allImport &&= watts > NOISE_W;
      if (this.isTurned(phase)) this.turnedPhases++;
    }
    const heldWithinW = Math.min(HELD_WITHIN_W, Math.max(NOISE_W, flowingW / 20));
    this.isHeld = site.battery !== false && phases.length > 1 && Math.abs(gridW) <= heldWithinW;
  }

  /** Judged only while the phase has no solar of its own. In sunshine, the clouds decide. */
  gridClamp(phase: number): Verdict | undefined {
    const { site } = this;
    if (this.isDead(phase)) return undefined;
    const watts = this.gridW(phase);
    if (watts === 0 && this.reading.amps?.[phase] === 0) {
      // A phase can be idle, but no load matches its solar to the last watt and var.
      const isSolarLost = this.solarW(phase) > TELLING_VA && !site.battery && !this.isHeld;
      return isSolarLost ? 'clamp_unplugged' : 'unclear';
    }
    if (site.unmeteredSolar || this.hasGeneration(phase)) return undefined;
    if (this.isOnWrongPhase(phase)) return 'clamp_wrong_phase';
    if (watts > NOISE_W) {
      if (site.battery && !this.allImport) return undefined;
      if (this.isFlipped(phase) && this.mayBeTurned(phase)) return undefined;
      const pf = this.powerFactor(phase);
      return pf === undefined ? 'faces_right' : pf >= SOUND_PF ? 'passed' : undefined;
    }
    const mayBeSolar = !hasSolar(site.kind) && site.unmeteredSolar === null;
    if (mayBeSolar || !this.exportsBeyondSolar(phase)) return undefined;
    return this.mayBeTurned(phase) ? 'unclear' : 'clamp_reversed';
  }

  /** Export that `gridClamp` cannot put down to a clamp. */
  surplus(phase: number): Verdict | undefined {
    const { site } = this;
    if (this.isDead(phase) || site.unmeteredSolar || site.battery) return undefined;
    if (this.gridW(phase) + this.solarW(phase) >= -NOISE_W) return 'passed';
    const isOpenQuestion = hasSolar(site.kind)
      ? this.solarW(phase) > NOISE_W
      : site.unmeteredSolar === null && !this.isOnWrongPhase(phase) && !this.mayBeTurned(phase);
    return isOpenQuestion && this.exportsBeyondSolar(phase) ? 'unexplained_export' : undefined;
  }

  solarClamp(phase: number): Verdict | undefined {
    const watts = this.solarW(phase);
    if (this.isDead(phase) || !this.hasGeneration(phase)) return undefined;
    // An inverter runs near unity, so its clamp shows the 120° plainly.
    const reactive = Math.abs(this.reading.vars?.[PHASES.length + phase] ?? 0);
    if (reactive > Math.max(TELLING_VA / 2, 1.3 * Math.abs(watts))) return 'clamp_wrong_phase';
    if (watts > 0) return 'passed';
    // A hybrid inverter that charges its battery draws through the solar clamps.
    if (this.site.battery && this.loadW >= -HELD_WITHIN_W) return undefined;
    return this.readsHalfOfThird(phase) ? 'clamp_wrong_phase' : 'clamp_reversed';
  }

  /** The phases cancel out while one of them gives more than its solar. */
  looksLikeBattery(phase: number) {
    const isGiving = this.gridW(phase) + Math.max(0, this.solarW(phase)) < -NOISE_W;
    return this.isHeld && isGiving && this.turnedPhases < 2 && this.solarW(phase) > -NOISE_W;
  }

  private exportsBeyondSolar(phase: number) {
    if (this.site.battery || this.isHeld) return false;
    // A solar clamp on the wrong phase reads minus half of what the panels make.
    const mostSolarW = Math.max(this.solarW(phase), -2 * this.solarW(phase));
    if (this.gridW(phase) + mostSolarW >= -NOISE_W) return false;
    // Under solar, a turned reading may be a motor's: neither a flip nor a question fits it.
    return !(this.generates && !this.hasGeneration(phase) && this.isTurned(phase));
  }

  private isOnWrongPhase(phase: number) {
    const { site, turnedPhases } = this;
    if (this.generates || site.battery || site.kind === 'single_phase') return false;
    // Two swapped clamps under an even load add up to zero, just as a battery's phases do.
    if (this.isTurned(phase)) return turnedPhases > 1 || (this.gridW(phase) < 0 && !this.isHeld);
    const pf = this.tellingPowerFactor(phase) ?? 0;
    const isTooPoorForALoad = pf > -WRONG_PHASE_PF.low && this.gridW(phase) < -NOISE_W;
    const hasTurnedPartner = turnedPhases > 0 && pf > -WRONG_PHASE_PF.withLaggingLoad;
    const isTurnedMotor = pf < -WRONG_PHASE_PF.high && this.mayBeTurned(phase);
    return pf < 0 && !this.isHeld && (isTooPoorForALoad || hasTurnedPartner || isTurnedMotor);
  }

  private isTurned(phase: number) {
    const pf = this.tellingPowerFactor(phase) ?? 0;
    if (Math.abs(pf) < WRONG_PHASE_PF.low || Math.abs(pf) > WRONG_PHASE_PF.high) return false;
    return pf < 0 || this.isFlipped(phase);
  }

  /**
   * A load with a poor power factor, turned by 120°, reads like a plain one reversed. The clamp that
   * it was swapped with then reads little power for its current.
   */
  private mayBeTurned(phase: number) {
    const { phases } = this;
    const isTelling = this.tellingPowerFactor(phase) !== undefined;
    for (const each of phases.length > 1 ? phases : []) {
      const pf = isTelling ? this.tellingPowerFactor(each) : this.powerFactor(each);
      if (pf !== undefined && pf > -WRONG_PHASE_PF.high && pf < WRONG_PHASE_PF.low) return true;
    }
    return false;
  }

  private isFlipped(phase: number) {
    const { invert, phaseOf } = this.site;
    return (
      invert.includes(true) && invert[channelOf(phaseOf, 'grid', PHASES[phase] ?? 'R')] === true
    );
  }

  /** Two swapped solar clamps each read minus half of what the third does. */
  private readsHalfOfThird(phase: number) {
    const others = [this.solarW((phase + 1) % 3), this.solarW((phase + 2) % 3)];
    const thirdW = Math.max(...others);
    const isHalf = (watts: number) => Math.abs(watts / thirdW + 0.5) < 0.1;
    return thirdW > 0 && isHalf(this.solarW(phase)) && isHalf(Math.min(...others));
  }

  private hasGeneration(phase: number) {
    const watts = this.solarW(phase);
    return watts > NOISE_W || watts < -(this.sunny ? NOISE_W : LARGE_STANDBY_W);
  }

  private tellingPowerFactor(phase: number) {
    const pf = this.powerFactor(phase);
    return pf && this.gridW(phase) / pf >= TELLING_VA ? pf : undefined;
  }

  /** With the sign of the power. */
  private powerFactor(phase: number) {
    const { volts, amps, pf, vars } = this.reading;
    const watts = this.gridW(phase);
    const apparent = (volts?.[phase] ?? 0) * (amps?.[phase] ?? 0);
    if (apparent > 0) return watts / apparent;
    if (vars && watts !== 0) return watts / Math.hypot(watts, vars[phase] ?? 0);
    return pf && Math.abs(pf[phase] ?? 0) * Math.sign(watts);
  }

  private isDead(phase: number) {
    return (this.reading.volts?.[phase] ?? Infinity) < DEAD_BELOW_VOLTS;
  }

  private gridW(phase: number) {
    return this.reading.grid[phase] ?? 0;
  }

  private solarW(phase: number) {
    return this.reading.solar?.[phase] ?? 0;
  }
}
