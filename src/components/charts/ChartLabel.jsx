import { Text } from 'react-native-svg';
import { fonts } from '../../config/theme';

// The distance from the middle of Inter's digits to their baseline, in em.
const BASELINE_OFFSET_EM = 0.36;

/** SVG text whose vertical middle is at `y`. */
export default function ChartLabel({ y, fontSize, colors, ...textProps }) {
  return (
    <Text
      y={y + fontSize * BASELINE_OFFSET_EM}
      fontFamily={fonts.regular}
      fontSize={fontSize}
      fill={colors.textSecondary}
      {...textProps}
    />
  );
}
