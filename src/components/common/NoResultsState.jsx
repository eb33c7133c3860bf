import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import EmptyState from './EmptyState';

/** An EmptyState illustrated with an INR line that is yet to be drawn. */
export default function NoResultsState(props) {
  const colors = useColors();

  return (
    <EmptyState
      {...props}
      illustration={
        <Svg aria-hidden width={240} height={72} viewBox="0 0 240 72">
          <Rect
            y={12}
            width={240}
            height={44}
            rx={10}
            fill={colors.inRangeContainer}
          />
          <Path
            d="M22 44 72 24l48 16 50-12 48 6"
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray="1 7"
          />
          <Circle cx={22} cy={44} r={13} fill={colors.primary} />
          <Path
            d="M16 44h12M22 38v12"
            stroke={colors.onPrimary}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      }
    />
  );
}
