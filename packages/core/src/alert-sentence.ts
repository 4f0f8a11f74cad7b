import type { AlertEvent } from './api/alerts';
import type { FindingKind } from './health/kinds';
import { formatKw } from './power/kilowatts';

const FINDING_WORDS: Record<FindingKind, string> = {
  no_voltage: 'a phase has no voltage',
  voltage_high: 'the voltage is too high',
  voltage_low: 'the voltage is too low',
  solar_stopped: 'the solar has stopped',
  clamp_wrong_phase: 'a clamp is on the wrong phase',
  clamp_reversed: 'a clamp is reversed',
  clamps_on_load_side: 'the grid clamps measure the load',
  clamp_unplugged: 'a clamp reads nothing',
  solar_unmeasured: 'the solar clamps read nothing',
  export_exceeds_solar: 'it exports more than its solar makes',
  solar_low: 'the solar makes less than it did',
  unexplained_export: 'it exports power that no measured solar explains',
  power_cut: 'there was a power cut',
};

type Facts = Pick<AlertEvent, 'kind' | 'meterName' | 'thresholdW' | 'valueW' | 'findingKind'>;

/** What happened, as the API, the mail and the app all say it. */
export function alertSentence(
  { kind, meterName, thresholdW, valueW, findingKind }: Facts,
  power = (watts: number | null) => `${formatKw(watts)} kW`,
) {
  switch (kind) {
    case 'meter_offline':
      return `${meterName} went offline`;
    case 'meter_online':
      return `${meterName} is back online`;
    case 'new_finding':
      return `${meterName} needs attention${findingKind ? `: ${FINDING_WORDS[findingKind]}` : ''}`;
    case 'import_above':
      return `${meterName} is importing ${power(valueW)}, above ${power(thresholdW)}`;
    case 'export_above':
      return `${meterName} is exporting ${power(valueW)}, above ${power(thresholdW)}`;
    case 'solar_below_expected':
      return `Solar at ${meterName} averaged ${power(valueW)} around midday, below ${power(thresholdW)}`;
  }
}
