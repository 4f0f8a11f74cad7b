const FROM_NOW = 'It applies to new readings. Energy recorded until now stays as it is.';

export const installationTexts = {
  yes: 'Yes',
  no: 'No',
  notReceived:
    'A change is saved, but the meter does not have it yet. It gets it when it is next online.',
  earlyFirmware:
    'This meter’s firmware can flip a clamp, but has no setting for its phase or position. For those, move the clamp.',
  clamps: {
    titles: {
      grid_one: 'Grid clamp',
      grid_other: 'Grid clamps',
      solar_one: 'Solar clamp',
      solar_other: 'Solar clamps',
    },
    about: 'Switch on to flip a clamp that was fitted backwards.',
    grid: 'Grid clamp {{phase}}',
    solar: 'Solar clamp {{phase}}',
    flip: 'Flip {{clamp}}',
    asFitted: 'As fitted',
    isFlipped: 'Flipped',
    onInput: 'On input {{input}}',
  },
  swap: {
    title: 'Swap two clamps',
    about: 'For clamps that are around each other’s wires. The clamp test finds them.',
    pair: '{{one}} and {{other}}',
    grid: 'Grid clamps {{one}} and {{other}}',
    solar: 'Solar clamps {{one}} and {{other}}',
  },
  position: {
    title: 'Where they sit',
    options: { grid: 'At the grid', load: 'At the load' },
    about: {
      grid: 'Before the point where the solar joins, so they see import and export.',
      load: 'After the point where the solar joins, so the meter subtracts the solar.',
    },
  },
  change: {
    flip: {
      question_one: 'Flip this clamp?',
      question_other: 'Flip these clamps?',
      message: `The meter will count the power there the other way round. ${FROM_NOW}`,
      confirm: 'Flip',
    },
    swap: {
      question: 'Change the clamps’ phases?',
      message: `The meter will pair each clamp with the phase that it is really on. ${FROM_NOW}`,
      confirm: 'Change',
    },
    atLoad: {
      question: 'Do the grid clamps sit at the load?',
      message: `The meter will subtract the solar from what they read. ${FROM_NOW}`,
      confirm: 'They sit at the load',
    },
    atGrid: {
      question: 'Do the grid clamps sit at the grid?',
      message: `The meter will take what they read as import and export. ${FROM_NOW}`,
      confirm: 'They sit at the grid',
    },
    unused: {
      question_one: 'Leave this phase out?',
      question_other: 'Leave these phases out?',
      message:
        'A phase that is left out is neither shown nor checked. Installer settings can bring it back.',
      confirm: 'Leave out',
    },
    offline: 'The meter is offline. It gets the change when it is back.',
  },
  site: {
    title: 'The site',
    notSet: 'Not set',
    byZone: 'From the time zone',
    phase: 'Phase {{phase}}',
    phaseNames: 'What the phases are called',
    phasesInUse: { title: 'Phases in use', about: 'Leave out any that the site does not have.' },
    battery: { title: 'Is there a battery?', about: 'Its charging is then not taken for a fault.' },
    solar: {
      title: 'Are there solar panels?',
      about: 'This meter has no solar clamps, so it must know whether export can be real.',
    },
    otherSolar: {
      title: 'Is there solar without clamps?',
      about: 'Such as a second inverter or balcony panels.',
    },
    fuseAmps: {
      title: 'Main fuse',
      about: 'Each phase then shows how near it comes to its fuse.',
      label: 'Rating for each phase',
      hint: 'Printed on the fuse. Leave it empty if you do not know.',
    },
    solarKWp: {
      title: 'Size of the panels',
      about: 'The yield per kWp then compares with any other system.',
      label: 'Peak power',
      hint: 'On the installer’s invoice. Leave it empty if you do not know.',
    },
    nominalVolts: {
      title: 'Nominal voltage',
      about: 'The supply is judged against this.',
      label: 'From phase to neutral',
      hint: 'Leave it empty for the standard of the time zone’s country.',
    },
    latitude: {
      title: 'Latitude',
      about: 'It tells how high the sun stands, for judging the panels. Whole degrees are enough.',
      label: 'Degrees',
      hint: 'Leave it empty to use the time zone’s.',
    },
    hemisphere: 'Hemisphere',
    north: 'North',
    south: 'South',
  },
  netting: {
    title: 'Netting',
    options: { net: 'Across phases', per_phase: 'Per phase' },
    about: {
      net: 'Export on one phase offsets import on another. Choose what the bill uses.',
      per_phase: 'Each phase counts its own import and export. Choose what the bill uses.',
    },
  },
} as const;
