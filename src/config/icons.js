/** Names from the Material Design Icons font, and the tone that goes with each status. */

export const RANGE_STATUS_ICONS = {
  low: 'arrow-down',
  inRange: 'check',
  high: 'arrow-up',
};

export const SOURCE_ICONS = {
  lab: 'test-tube',
  clinic: 'hospital-building',
  home: 'home-outline',
};

export const REMINDER_TYPE_ICONS = { dose: 'pill', test: 'water-outline' };

export const DOSE_STATUS_APPEARANCE = {
  taken: { icon: 'check', tone: 'inRange' },
  missed: { icon: 'close', tone: 'high' },
  skipped: { icon: 'minus', tone: 'neutral' },
  noDosePlanned: { icon: 'pill-off', tone: 'neutral' },
};
