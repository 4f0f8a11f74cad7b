export const wiringTexts = {
  title: 'Wiring check',
  phases: { two: '{{first}} and {{second}}', three: '{{first}}, {{second}} and {{third}}' },
  status: {
    checking: 'Checking the wiring…',
    offline: 'The wiring is checked while the meter is live.',
    fine: 'No wiring fault found.',
    solarUnchecked: 'No fault found so far. Solar is not checked yet: that needs sunshine.',
    faults: 'The wiring needs a look.',
    dismissed: 'A wiring warning is dismissed.',
    showAgain: 'Show it',
  },
  faults: {
    solarReversed: {
      title_one: 'The solar clamp on {{phases}} looks reversed',
      title_other: 'The solar clamps on {{phases}} look reversed',
      message: 'Solar reads backwards there, so solar and load come out too low.',
    },
    gridReversed: {
      title_one: 'The grid clamp on {{phases}} looks reversed',
      title_other: 'The grid clamps on {{phases}} look reversed',
      message: 'Power seems to leave the site there, although no solar is being made.',
    },
    negativeLoad: {
      title_one: 'The load on {{phases}} is below zero',
      title_other: 'The loads on {{phases}} are below zero',
      message:
        'More is exported than solar makes. A clamp is reversed or on the wrong phase, or the site has solar that this meter does not measure.',
    },
    unexplainedExport: {
      title_one: 'Phase {{phases}} is exporting',
      title_other: 'Phases {{phases}} are exporting',
      message: 'This meter has no solar clamps. Does the site have solar panels?',
    },
    noVoltage: {
      title_one: 'Phase {{phases}} has no voltage',
      title_other: 'Phases {{phases}} have no voltage',
      message:
        'Its power cannot be measured. Ask an electrician to check the fuse and the meter’s voltage lead.',
    },
  },
  flip_one: 'Flip this clamp',
  flip_other: 'Flip these clamps',
  hasSolar: 'Yes, it has solar',
  hasNoSolar: 'No solar',
  seeClamps: 'See the clamps',
  flipped: {
    title: 'Flipped',
    message:
      'New readings are corrected. Energy recorded until now stays as it was, unless you start the history again in Meter settings.',
  },
  clamps: {
    title: 'Clamps',
    about: 'Flip a clamp that was fitted backwards. The meter corrects it from then on.',
    grid: 'Grid clamp {{phase}}',
    solar: 'Solar clamp {{phase}}',
    flip: 'Flip {{clamp}}',
    asFitted: 'As fitted',
    isFlipped: 'Flipped',
    unmetered: 'Solar that this meter does not measure',
    unmeteredAbout: 'Export is then expected, and load is only the part that the grid supplies.',
  },
  netting: {
    title: 'Netting',
    options: { net: 'Across phases', per_phase: 'Per phase' },
    about: {
      net: 'Export on one phase offsets import on another. Choose what your bill uses.',
      per_phase: 'Each phase counts its own import and export. Choose what your bill uses.',
    },
  },
} as const;
