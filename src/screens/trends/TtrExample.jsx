import Svg, { Line, Path, Rect } from 'react-native-svg';
import ChartLabel from '../../components/charts/ChartLabel';
import { createMarkerPath } from '../../components/charts/geometry/paths';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';

/** The example that the explanation describes and this drawing shows. */
export const EXAMPLE = {
  target: { low: 2, high: 3 },
  firstInr: 2,
  secondInr: 4,
  ttrPercent: 50,
};

const START = { x: 44, y: 92, rangeStatus: 'inRange' };
const CROSSING = { x: 164, y: 52 };
const END = { x: 284, y: 12, rangeStatus: 'high' };

export default function TtrExample() {
  const { formatInr } = useLocale();
  const colors = useColors();

  const renderLine = (from, to, color) => (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={color}
      strokeWidth={3}
    />
  );
  const renderLabel = (inr, y) => (
    <ChartLabel x={0} y={y} fontSize={13} colors={colors}>
      {formatInr(inr)}
    </ChartLabel>
  );

  return (
    <Svg aria-hidden width="100%" height={104} viewBox="0 0 300 104">
      <Rect
        x={30}
        y={CROSSING.y}
        width={270}
        height={START.y - CROSSING.y}
        fill={colors.targetBand}
      />
      {renderLabel(EXAMPLE.firstInr, START.y)}
      {renderLabel(EXAMPLE.target.high, CROSSING.y)}
      {renderLabel(EXAMPLE.secondInr, END.y)}
      {renderLine(START, CROSSING, colors.inRange)}
      {renderLine(CROSSING, END, colors.high)}
      <Path d={createMarkerPath(START, 6)} fill={colors.inRange} />
      <Path d={createMarkerPath(END, 6)} fill={colors.high} />
    </Svg>
  );
}
