import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import NoResultsState from '../../components/common/NoResultsState';
import PeriodControl from '../../components/common/PeriodControl';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useLocale } from '../../context/LocaleContext';
import { DEFAULT_PERIOD } from '../../domain/dateRanges';
import { usePeriodDateRange } from '../../hooks/useDateRangeSelection';
import { ROUTES } from '../../navigation/routes';
import { selectEarliestDate, selectPeriodSummary } from '../../store/selectors';
import ChartCard from './ChartCard';
import CountTiles from './CountTiles';
import TtrCard from './TtrCard';

/** The period is a route parameter, so that Home can open the tab at 90 days. */
export default function TrendsScreen({ navigation, route }) {
  const { t } = useLocale();
  const period = route.params?.period ?? DEFAULT_PERIOD;
  const dateRange = usePeriodDateRange(period);
  const summary = useSelector(state => selectPeriodSummary(state, dateRange));
  const hasRecords = useSelector(selectEarliestDate) !== undefined;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('tabs.trends')}
          action={
            <Button
              label={t('trends.report')}
              icon="tray-arrow-up"
              variant="tonal"
              isCompact
              onPress={() => navigation.navigate(ROUTES.export)}
            />
          }
        />
      }
    >
      {hasRecords ? (
        <>
          <PeriodControl
            period={period}
            onChange={value => navigation.setParams({ period: value })}
          />
          <ChartCard summary={summary} />
          <TtrCard
            summary={summary}
            onExplain={() => navigation.navigate(ROUTES.ttrMethod, dateRange)}
          />
          <CountTiles summary={summary} />
        </>
      ) : (
        <NoResultsState
          title={t('trends.emptyTitle')}
          message={t('ttr.needTwoResults')}
          action={{
            label: t('inr.log'),
            onPress: () => navigation.navigate(ROUTES.inrForm),
          }}
        />
      )}
    </Screen>
  );
}
