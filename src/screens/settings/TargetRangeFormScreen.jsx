import { useState } from 'react';
import { useSelector } from 'react-redux';
import { v4 as createId } from 'uuid';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconText from '../../components/common/IconText';
import FormScreen from '../../components/forms/FormScreen';
import TargetBoundFields from '../../components/forms/TargetBoundFields';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { getRangePeriod } from '../../domain/rangePeriods';
import { targetRangeSchema } from '../../domain/schemas/targetRangeSchema';
import useRecordEditor from '../../hooks/useRecordEditor';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectRangePeriods } from '../../store/selectors';
import {
  rangePeriodCorrected,
  targetRangeChanged,
} from '../../store/slices/rangePeriodsSlice';
import describePeriodDates from './describePeriodDates';

/** Changes the target from today or, given the route parameter `period`, corrects that period. */
export default function TargetRangeFormScreen({ route }) {
  const period = route.params?.period;
  const locale = useLocale();
  const { t, formatDate, formatInr } = locale;
  const today = useToday();
  const rangePeriods = useSelector(selectRangePeriods);
  const [defaultValues] = useState(() => {
    const { low, high } = period ?? getRangePeriod(rangePeriods, today);
    const id = period?.id ?? createId();
    return { id, low: formatInr(low), high: formatInr(high) };
  });
  const form = useSchemaForm({
    defaultValues,
    createSchema: () => targetRangeSchema,
  });
  const editor = useRecordEditor(form, targetRange =>
    editor.commitAndClose(
      period
        ? rangePeriodCorrected(targetRange)
        : targetRangeChanged({ targetRange, today }),
      { message: t('target.saved') },
    ),
  );

  return (
    <FormScreen
      title={period ? t('target.correctTitle') : t('target.changeTitle')}
      submitLabel={t('target.save')}
      control={form.control}
      editor={editor}
    >
      <AppText color="textSecondary">
        {period ? t('target.correctHint') : t('target.changeHint')}
      </AppText>
      <Card>
        <IconText
          icon="calendar-range-outline"
          iconColor="primary"
          variant="bodyStrong"
          color="text"
        >
          {period
            ? describePeriodDates(period, rangePeriods, locale)
            : t('target.from', { date: formatDate(today) })}
        </IconText>
        <TargetBoundFields control={form.control} />
      </Card>
    </FormScreen>
  );
}
