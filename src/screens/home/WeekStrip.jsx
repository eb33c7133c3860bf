import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import IconCircle from '../../components/common/IconCircle';
import Row from '../../components/common/Row';
import Touchable from '../../components/common/Touchable';
import { DOSE_STATUS_APPEARANCE } from '../../config/icons';
import { radius, spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday } from '../../domain/dates';
import { describeDoseEntry } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';

const FIRST_GROUP_SIZE = 4;

const DayButton = memo(({ date, entry, status }) => {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatLongDate, formatWeekday } = locale;
  const isToday = date === useToday();

  return (
    <Touchable
      aria-label={t('common.labelledValue', {
        label: isToday ? t('common.today') : formatLongDate(date),
        value: entry
          ? describeDoseEntry(entry, locale)
          : t(`doseStatus.${status}`),
      })}
      onPress={() => navigation.navigate(ROUTES.doseForm, { date, entry })}
      style={styles.day}
    >
      <AppText variant="tab" color={isToday ? 'text' : 'textSecondary'}>
        {isToday ? t('home.todayShort') : formatWeekday(getWeekday(date))}
      </AppText>
      <IconCircle {...DOSE_STATUS_APPEARANCE[status]} size={36} />
    </Touchable>
  );
});

/** The last seven days. Where they do not fit on one line, they wrap as four and three. */
export default function WeekStrip({ doseDays }) {
  const groups = [
    doseDays.slice(0, FIRST_GROUP_SIZE),
    doseDays.slice(FIRST_GROUP_SIZE),
  ];

  return (
    <View style={styles.strip}>
      {groups.map(group => (
        <Row key={group[0].date} justify="center" style={styles.group}>
          {group.map(({ date, entry, status }) => (
            <DayButton key={date} date={date} entry={entry} status={status} />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
  },
  group: { gap: 0 },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
