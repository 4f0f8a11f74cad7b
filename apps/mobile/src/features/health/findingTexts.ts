/** For each kind: its name, what the readings show, what it does, and what to do. */
export const findingTexts = {
  no_voltage: {
    title: 'No voltage',
    what: 'The meter senses almost no voltage on a phase that is in use.',
    effect: 'Nothing on that phase is measured, and its circuits may be dead.',
    advice:
      'If lights or sockets are dead, call the utility. If they all work, have an electrician check the meter’s voltage lead and its fuse.',
  },
  voltage_high: {
    title: 'High voltage',
    what: 'The supply is above its limit.',
    effect: 'It wears appliances, and makes an inverter cut back or switch off.',
    advice:
      'Send the supply report to your utility. If another phase is low at the same time, the neutral may be broken: switch off what you can, and call them now.',
  },
  voltage_low: {
    title: 'Low voltage',
    what: 'The supply is below its limit.',
    effect: 'Motors run hot, and electronics may restart.',
    advice:
      'Send the supply report to your utility. If another phase is high at the same time, the neutral may be broken: switch off what you can, and call them now.',
  },
  solar_stopped: {
    title: 'Solar has stopped',
    what: 'The panels made nothing for two whole days or more.',
    effect: 'All of the solar energy is lost.',
    advice:
      'Look at the inverter for an error, at its breaker and isolator, and at the panels for snow. If all looks well, call your installer.',
  },
  clamp_wrong_phase: {
    title: 'Clamp on the wrong phase',
    what: 'Current and voltage are far out of step, as when a clamp is around another phase’s wire.',
    effect: 'Such a clamp reads minus half of the true power.',
    advice:
      'Run the clamp test with a kettle, which finds the right phase. Do not flip it: it would then read half.',
  },
  clamp_reversed: {
    title: 'Clamp reversed',
    what: 'Power reads the wrong way round, as when a clamp is fitted backwards.',
    effect: 'Import, export and load are wrong.',
    advice:
      'Flip it here, and the meter turns the reading round. Nobody has to open the fuse board.',
  },
  clamps_on_load_side: {
    title: 'Grid clamps measure the load',
    what: 'The grid power stays put while the solar swings, so the clamps sit after the point where the solar joins.',
    effect: 'Solar is counted twice, and export is never seen.',
    advice:
      'Tell the meter where they sit, or have them moved to the wires that come from the utility’s meter.',
  },
  clamp_unplugged: {
    title: 'Clamp reads nothing',
    what: 'A grid clamp measures no current although power flows on its phase.',
    effect: 'That phase is missing from import and export.',
    advice: 'Have the installer check that the clamp is plugged in, and closed around its wire.',
  },
  solar_unmeasured: {
    title: 'Solar is not measured',
    what: 'The panels are working, but their clamps read nothing.',
    effect: 'Solar and consumption come out too low.',
    advice:
      'Have the installer check that the solar clamps are plugged in, and closed around the inverter’s live wires only.',
  },
  export_exceeds_solar: {
    title: 'More export than solar',
    what: 'Day after day, more leaves the site than the panels make.',
    effect: 'Consumption comes out too low.',
    advice: 'Run the clamp test, and have the installer check that every inverter is measured.',
  },
  solar_low: {
    title: 'Solar is low',
    what: 'Even on their best days, the panels make less than they used to.',
    effect: 'Part of the solar energy is lost.',
    advice:
      'Look for dirt, leaves or new shade, and for an error on the inverter. If you see none, ask your installer to test each string.',
  },
  unexplained_export: {
    title: 'Unexplained export',
    what: 'Power leaves the site, and no measured solar explains it.',
    effect: 'Until the cause is known, the load may be wrong.',
    advice: 'Run the clamp test with a kettle, which tells a clamp fault from a real export.',
  },
  power_cut: {
    title: 'Power cut',
    what: 'The meter lost its supply.',
    effect: 'That time counts as no energy, not as a gap.',
    advice: 'If cuts are frequent, send the supply report to your utility.',
  },
} as const;
