import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import CardTitle from '../../components/common/CardTitle';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useLocale } from '../../context/LocaleContext';
import { countDaysBetween } from '../../domain/dates';
import { MAX_PAIR_GAP_DAYS } from '../../domain/resultPairs';
import { selectPeriodSummary } from '../../store/selectors';
import TtrExample, { EXAMPLE } from './TtrExample';

function Topic({ icon, title, message, children }) {
  return (
    <Card>
      <CardTitle icon={icon} title={title} />
      {children}
      <AppText>{message}</AppText>
    </Card>
  );
}

/** The route parameters are the date range whose gaps are listed. */
export default function TtrMethodScreen({ navigation, route }) {
  const { t, formatDateRange, formatInr, formatPercent, formatTarget } =
    useLocale();
  const { excludedGaps } = useSelector(state =>
    selectPeriodSummary(state, route.params),
  );
  const maxDays = MAX_PAIR_GAP_DAYS;

  return (
    <Screen
      header={
        <ScreenHeader title={t('ttrMethod.title')} onBack={navigation.goBack} />
      }
    >
      <AppText color="textSecondary">{t('ttrMethod.intro')}</AppText>
      <Topic
        icon="chart-timeline-variant"
        title={t('ttrMethod.lineTitle')}
        message={t('ttrMethod.lineMessage', {
          range: formatTarget(EXAMPLE.target),
          first: formatInr(EXAMPLE.firstInr),
          second: formatInr(EXAMPLE.secondInr),
          percent: formatPercent(EXAMPLE.ttrPercent),
        })}
      >
        <TtrExample />
      </Topic>
      <Topic
        icon="calendar-remove-outline"
        title={t('ttrMethod.gapTitle')}
        message={t('ttrMethod.gapMessage', { maxDays })}
      />
      <Topic
        icon="timer-sand"
        title={t('ttrMethod.testsTitle')}
        message={t('ttrMethod.testsMessage')}
      />
      <ListGroup title={t('ttrMethod.gapsTitle')}>
        {excludedGaps.length === 0 && (
          <ListRow icon="check" title={t('ttrMethod.noGaps', { maxDays })} />
        )}
        {excludedGaps.map(gap => (
          <ListRow
            key={gap.startDate}
            title={formatDateRange(gap)}
            subtitle={t('ttrMethod.gapLength', {
              count: countDaysBetween(gap.startDate, gap.endDate),
            })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
