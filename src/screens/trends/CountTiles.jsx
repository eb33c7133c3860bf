import { memo } from 'react';
import AppText from '../../components/common/AppText';
import Quantity from '../../components/common/Quantity';
import Row from '../../components/common/Row';
import StatTile from '../../components/common/StatTile';
import { useLocale } from '../../context/LocaleContext';
import { joinDetails, joinSpoken } from '../../i18n/createFormatters';
import { describeTestsInRange } from '../../i18n/describeRecords';

function CountTiles({ summary }) {
  const locale = useLocale();
  const { t } = locale;
  const { taken, missed, skipped } = summary.doseCounts;
  const tests = describeTestsInRange(summary, locale);
  const missedText = t('trends.missedCount', { count: missed });
  const skippedText = t('trends.skippedCount', { count: skipped });

  return (
    <Row align="stretch" gap="md">
      <StatTile
        label={t('trends.testsInRange')}
        spokenLabel={joinSpoken(
          t('trends.testsInRange'),
          tests.percent,
          tests.count,
        )}
      >
        <AppText variant="value">{tests.percent}</AppText>
        <AppText variant="caption" color="textSecondary">
          {tests.count}
        </AppText>
      </StatTile>
      <StatTile
        label={t('trends.doses')}
        spokenLabel={joinSpoken(
          t('trends.doses'),
          t('trends.takenCount', { count: taken }),
          joinDetails(missedText, skippedText),
        )}
      >
        <Quantity
          variant="value"
          value={String(taken)}
          caption={t('trends.takenUnit', { count: taken })}
        />
        <AppText variant="caption" color="textSecondary">
          {missedText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {skippedText}
        </AppText>
      </StatTile>
    </Row>
  );
}

export default memo(CountTiles);
