import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { getRangePeriod } from '../../domain/rangePeriods';
import { ROUTES } from '../../navigation/routes';
import { selectRangePeriods } from '../../store/selectors';
import describePeriodDates from './describePeriodDates';

export default function TargetRangeScreen({ navigation }) {
  const locale = useLocale();
  const { t, formatTarget } = locale;
  const rangePeriods = useSelector(selectRangePeriods);
  const currentPeriod = getRangePeriod(rangePeriods, useToday());
  const openForm = params =>
    navigation.navigate(ROUTES.targetRangeForm, params);

  return (
    <Screen
      header={
        <ScreenHeader title={t('target.title')} onBack={navigation.goBack} />
      }
    >
      <Card accessible style={styles.current}>
        <AppText variant="label" color="textSecondary">
          {t('target.current')}
        </AppText>
        <AppText variant="title" color="primary">
          {formatTarget(currentPeriod)}
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="calendar-arrow-right"
          title={t('target.change')}
          subtitle={t('target.changeHint')}
          onPress={() => openForm()}
        />
        <ListRow
          icon="pencil-outline"
          title={t('target.correct')}
          subtitle={t('target.correctHint')}
          onPress={() => openForm({ period: currentPeriod })}
        />
      </ListGroup>
      <ListGroup title={t('target.history')}>
        {[...rangePeriods].reverse().map(period => (
          <ListRow
            key={period.id}
            title={formatTarget(period)}
            subtitle={describePeriodDates(period, rangePeriods, locale)}
            trailing={<Icon name="pencil-outline" color="outline" />}
            onPress={() => openForm({ period })}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('target.historyHint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  current: { alignItems: 'center', gap: 0, paddingVertical: spacing.xl },
  hint: { paddingHorizontal: spacing.xs },
});
