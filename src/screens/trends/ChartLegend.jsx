import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Row from '../../components/common/Row';
import { radius, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';

export default function ChartLegend({ hasDoses }) {
  const { t } = useLocale();
  const colors = useColors();

  const renderItem = (labelKey, shapeStyle, colorStyle) => (
    <Row gap="xs">
      <View style={[shapeStyle, colorStyle]} />
      <AppText variant="legend" color="textSecondary">
        {t(labelKey)}
      </AppText>
    </Row>
  );

  return (
    <Row aria-hidden justify="center" style={styles.legend}>
      {renderItem('chart.target', styles.band, {
        backgroundColor: colors.targetBand,
      })}
      {hasDoses && (
        <>
          {renderItem('doseStatus.taken', styles.bar, {
            backgroundColor: colors.doseBar,
          })}
          {renderItem('doseStatus.missed', styles.dot, {
            backgroundColor: colors.high,
          })}
          {renderItem('doseStatus.skipped', [styles.dot, styles.ring], {
            borderColor: colors.textSecondary,
          })}
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  band: { width: 16, height: 12, borderRadius: 2 },
  bar: { width: 5, height: 12 },
  dot: { width: 9, height: 9, borderRadius: radius.round },
  ring: { borderWidth: 1.5 },
});
