import { OUTCOME_WORDS, RESULT_SENTENCES } from '@smart-meter/core/commissioning/wording';

export const commissioningTexts = {
  title: 'Installation check',
  shortTitle: 'Check',
  start: 'Check the installation',
  next: 'Continue',
  needsLive:
    'No readings are arriving, so nothing can be tested. Check the meter’s power and Wi-Fi, and your phone’s connection.',
  outcomes: OUTCOME_WORDS,
  results: RESULT_SENTENCES,
  testedWith: { grid: 'With a step of {{kW}}\u00a0kW', solar: 'At {{kW}}\u00a0kW of solar' },
  site: {
    title: 'About the site',
    message: 'Skip what you do not know. Answers are saved as you give them.',
  },
  signal: {
    title: 'Wi-Fi signal',
    message: 'As the meter hears it. It reports when it connects, and then every hour.',
    dBm: '−{{value}}\u00a0dBm',
    good: {
      word: 'Good',
      title: 'The signal is good',
      message: 'A closed metal cabinet can weaken it, so look again once the door is shut.',
    },
    weak: {
      word: 'Weak',
      title: 'The signal is weak',
      message:
        'The live view will drop out now and then. No energy is lost: the meter keeps it, and sends it later.',
    },
    unknown: {
      word: 'Not reported',
      title: 'The signal is not reported',
      message:
        'This meter has not said how well it hears the network. If it often shows Offline, move the router or a repeater nearer.',
    },
    advice: {
      title: 'What helps',
      router: 'Put the router, or a 2.4\u00a0GHz repeater, within one wall of the meter.',
      cabinet: 'Keep the meter’s antenna outside a metal cabinet.',
      network: 'Choose another network',
    },
  },
  clamps: {
    title_one: 'Test the grid clamp',
    title_other: 'Test the grid clamps',
    message:
      'You need a kettle, toaster or heater of 1\u00a0kW or more. Plug it in and leave it off, and let nobody switch anything else.',
    where:
      'Next, use a socket on phase {{phase}}. If you do not know which that is, try another room: the test tells which clamp saw it.',
    battery: 'Pause the battery first, or it will cover the kettle before the grid clamp sees it.',
    start: 'Start the test',
    offFirst: 'Switch the kettle off before you test again.',
    nextPhase: 'Test the next phase',
    again: 'Test again',
    skip: 'Skip the rest',
    proveCure:
      'The setting is changed. Test the same socket again: only that shows that it worked.',
  },
  round: {
    settling: {
      title: 'Leave the kettle off',
      message: 'Measuring what the site uses without it…',
      giveUp: 'This takes too long',
    },
    switch_on: {
      title: 'Switch the kettle on now',
      message: 'The test goes on once a clamp sees it.',
      giveUp: 'It is on, and nothing happens',
    },
    switch_off: {
      title: 'Now switch it off',
      message:
        'Clamp {{phase}} saw {{kW}}\u00a0kW. If that was not the kettle going on, go back and start again.',
      giveUp: 'It is off, and nothing happens',
    },
  },
  verdict: {
    passed: 'Clamp {{phase}} is right',
    corrected: 'Clamp {{phase}} is corrected',
    right: 'It faces the right way, and is on its own phase.',
    reversed: {
      title: 'Clamp {{phase}} is reversed',
      message: 'It saw the kettle as export. The meter can turn its reading round.',
    },
    wrong_phase: {
      title: 'Clamp {{phase}} is on another phase',
      message:
        'Its current is out of step with its voltage. The meter can pair it with the right phase.',
    },
    unplugged: {
      title: 'Clamp {{phase}} reads nothing',
      message:
        'It is unplugged, open, or not around a live wire. Have it put right, then test again.',
    },
    moveByHand:
      'No setting of this meter can cure it. Have an electrician move it to the wire of the phase that its voltage lead is on, then test again.',
    doubt: 'The test could not tell',
  },
  doubts: {
    unsteady:
      'The power would not hold still. Switch off ovens, washing machines and chargers, or wait for steadier sun.',
    unseen:
      'No clamp saw a step. Use an appliance of 1\u00a0kW or more. If you did, its circuit passes by the clamps, or a battery covered it.',
    several:
      'More than one clamp saw a step. Something else switched too, or two clamps are around the same wire.',
    unclear:
      'On and off did not match a heater. Something else may have switched. Use a plain kettle, not a motor or an induction hob.',
    not_reported:
      'This meter reports no current, so it cannot tell a reversed clamp from one on another phase.',
  },
  cure: {
    flip_one: 'Flip this clamp',
    flip_other: 'Flip these clamps',
    move: 'Pair it with its phase',
    moves: '{{name}} is on phase {{to}}',
  },
  solar: {
    title: 'The solar clamps',
    message: 'They are tested on what the panels make right now.',
    reading: 'Reading the solar clamps…',
    dark: 'The panels make too little to tell. These clamps are checked by themselves in the next sunshine, and Health shows the result.',
    partlyDark:
      'Some phases show no solar. That is normal with a single-phase inverter; otherwise, check that their clamps are plugged in.',
    reversed: 'Solar reads backwards. The meter can turn the reading round.',
    reversedOrBattery:
      'Solar reads backwards. So does a battery that charges from the grid through the same inverter: flip only while it is not charging.',
    wrongPhase:
      'A clamp’s current is out of step with its voltage. The meter can pair it with the right phase.',
    moveByHand:
      'No setting of this meter can cure it. Have an electrician move each clamp to its own phase.',
    leave: 'Leave it as it is',
  },
  result: {
    passed: 'Health goes on watching for what a kettle cannot show.',
    incomplete: 'Health goes on checking by itself, and you can run this again from Settings.',
    failed:
      'The readings are wrong until it is put right. Run this again from Settings afterwards.',
    about:
      'The record names you, stays with the meter through a handover, and never holds the Wi-Fi password.',
    save: 'Save the record',
  },
  record: {
    title: 'Commissioning record',
    shortTitle: 'Record',
    byline: '{{date}}, by {{by}}',
    nobody: 'an account that is deleted',
    readings: 'The meter at the time',
    phase: 'Phase {{phase}}',
    import: 'Import {{kW}}\u00a0kW',
    export: 'Export {{kW}}\u00a0kW',
    solar: 'Solar {{kW}}\u00a0kW',
    firmware: 'Firmware {{version}}',
    checks: 'Health at the time',
    share: 'Share the record',
    again: 'Check again',
    all: 'All records',
    otherMeter: 'This record is of a meter that has since been replaced.',
    rewired: 'The clamp settings have changed since this record was made.',
    none: {
      title: 'Not checked yet',
      row: 'No clamp test on record',
      message: 'A kettle and two minutes a phase prove that the clamps are right.',
      notYours: 'The owner or the installer can check the installation.',
    },
  },
} as const;
