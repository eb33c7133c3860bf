import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import calculateChartGeometry from './geometry/calculateChartGeometry';

/** `calculateChartGeometry`, memoized, in the current language. */
export default function useChartGeometry({
  summary,
  includesDoses,
  width,
  height,
  fontSize,
}) {
  const locale = useLocale();
  return useMemo(
    () =>
      calculateChartGeometry({
        summary,
        includesDoses,
        width,
        height,
        fontSize,
        locale,
      }),
    [summary, includesDoses, width, height, fontSize, locale],
  );
}
