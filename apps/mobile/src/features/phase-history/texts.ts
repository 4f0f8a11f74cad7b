export const phaseHistoryTexts = {
  title: 'Phase',
  phase: 'Phase {{phase}}',
  now: 'Now',
  logged: 'The meter logs each phase every quarter-hour.',
  earlyFirmware: {
    title: 'This meter keeps no phase history',
    message: 'Its firmware logs only the totals. Ask your supplier for an update.',
  },
  load: {
    even: 'The load is spread evenly',
    heaviest: 'Phase {{phase}} carries the most load',
    busiest: 'Busiest {{from}}–{{to}}',
    suspect: 'The wiring was wrong for some of this time, so the shares may be too.',
    spoken: 'Phase {{phase}}: {{share}} of the load. {{when}}',
  },
  energy: { title: 'Energy', import: 'Import', export: 'Export', solar: 'Solar' },
  voltage: {
    title: 'Voltage',
    minV: 'Lowest',
    meanV: 'Mean',
    maxV: 'Highest',
    within: 'Within limits',
    outside: 'Went outside limits',
    about:
      'The band runs from lowest to highest, around the mean. The limits are {{low}} and {{high}}.',
  },
  current: {
    title: 'Peak current',
    highest: 'Highest',
    highestAt: 'Highest, around {{moment}}',
    ofFuse: '{{share}} of the fuse',
    headroom: 'It stayed {{gap}} under the main fuse of {{fuse}}.',
    over: 'It went {{gap}} over the main fuse of {{fuse}}. A fuse bears that briefly; if it recurs, move some load to another phase.',
    noFuse: 'With the main fuse’s rating, this shows how much room is left.',
  },
} as const;
