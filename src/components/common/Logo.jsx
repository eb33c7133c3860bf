import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_SHAPE } from '../../config/logoShape';
import { logoColors } from '../../config/theme';

export default function Logo({ size }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_SHAPE.size} ${LOGO_SHAPE.size}`}
    >
      <Rect
        width={LOGO_SHAPE.size}
        height={LOGO_SHAPE.size}
        rx={LOGO_SHAPE.cornerRadius}
        fill={logoColors.tile}
      />
      {LOGO_SHAPE.leaves.map(leaf => (
        <Path key={leaf.transform} d={LOGO_SHAPE.leafPath} {...leaf} />
      ))}
    </Svg>
  );
}
