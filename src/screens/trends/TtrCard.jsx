import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createMarkerPath } from '../../components/charts/geometry/paths';
import ShareBar from '../../components/charts/ShareBar';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import IconText from '../../components/common/IconText';
import Quantity from '../../components/common/Quantity';
import Row from '../../components/common/Row';
import { spacing, TONES } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import {
  describeDaysCounted,
  describeDaysExcluded,
} from '../../i18n/describeRecords';

function ShareLabel({ rangeStatus, percent }) {
  const { t, formatPercent } = useLocale();
  const colors = useColors();

  return (
    <View style={styles.share}>
      <Svg aria-hidden width={12} height={12}>
        <Path
          d={createMarkerPath({ x: 6, y: 6, rangeStatus }, 4)}
          fill={colors[TONES[rangeStatus].marker]}
        />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {t(`ttr.share.${rangeStatus}`, { percent: formatPercent(percent) })}
      </AppText>
    </View>
  );
}

export default function TtrCard({ summary, onExplain }) {
  const locale = useLocale();
  const { t, formatPercent } = locale;
  const { ttr, rangeShares } = summary;
  const excludedText = describeDaysExcluded(summary, locale);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary">
          {t('ttr.title')}
        </AppText>
        <IconButton
          icon="information-outline"
          label={t('ttrMethod.title')}
          color="primary"
          onPress={onExplain}
          style={styles.explainButton}
        />
      </View>
      {rangeShares ? (
        <>
          <View accessible>
            <Quantity
              value={formatPercent(ttr.ttrPercent)}
              caption={describeDaysCounted(summary, locale)}
            />
          </View>
          <ShareBar shares={rangeShares} />
          <Row accessible justify="space-between" gap="xs">
            {Object.entries(rangeShares).map(([rangeStatus, percent]) => (
              <ShareLabel
                key={rangeStatus}
                rangeStatus={rangeStatus}
                percent={percent}
              />
            ))}
          </Row>
        </>
      ) : (
        <AppText variant="bodyMedium">{t('ttr.needTwoResults')}</AppText>
      )}
      {excludedText && (
        <IconText icon="calendar-remove-outline" style={styles.excluded}>
          {excludedText}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  explainButton: { marginVertical: -14, marginRight: -spacing.md },
  share: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  excluded: { marginTop: spacing.xs },
});
