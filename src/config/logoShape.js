import { logoColors } from './theme';

/** The geometry of assets/logo.svg, for the screens and the report. */
export const LOGO_SHAPE = {
  size: 96,
  cornerRadius: 24,
  leafPath: 'M0 0C-4 -7 -13 -12 -13 -21a13 13 0 0 1 26 0C13 -12 4 -7 0 0z',
  leaves: [0, 120, 240].map(angle => ({
    transform: `translate(48 51) rotate(${angle}) translate(0 -3)`,
    fill: angle === 0 ? logoColors.topLeaf : logoColors.sideLeaf,
  })),
};
