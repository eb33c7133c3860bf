import { range } from 'd3-array';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { v4 as createId } from 'uuid';
import AppText from '../../components/common/AppText';
import SegmentedControl from '../../components/common/SegmentedControl';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import { getInstant, useToday } from '../../context/ClockContext';
import { useRequestConfirmation } from '../../context/ConfirmContext';
import { useLocale } from '../../context/LocaleContext';
import { DAYS_PER_WEEK } from '../../domain/dates';
import {
  DOSE_COUNT_BY_PATTERN,
  findApplicablePlan,
  getDosesStartingOn,
  PLAN_PATTERNS,
} from '../../domain/dosePlans';
import { dosePlanSchema } from '../../domain/schemas/dosePlanSchema';
import useFieldController from '../../hooks/useFieldController';
import useRecordEditor from '../../hooks/useRecordEditor';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectDosePlans, selectProfile } from '../../store/selectors';
import { dosePlanSaved } from '../../store/slices/dosePlansSlice';
import PlanDoseFields from './PlanDoseFields';
import PlanList from './PlanList';
import PlanReview from './PlanReview';

/** The form always holds seven amounts, so that trying another pattern loses none. */
function createFormValues(plan, startDate, formatNumber) {
  const dosesMg = plan ? getDosesStartingOn(plan, startDate) : [];
  return {
    id: createId(),
    startDate,
    pattern: plan?.pattern ?? PLAN_PATTERNS[0],
    dosesMg: range(DAYS_PER_WEEK).map(index =>
      index < dosesMg.length ? formatNumber(dosesMg[index]) : '',
    ),
  };
}

/**
 * Starts from the current plan, with today as the start date. The route parameter `plan` starts
 * from that plan and its own start date instead.
 */
export default function DosePlanScreen({ route }) {
  const { t, formatNumber } = useLocale();
  const today = useToday();
  const requestConfirmation = useRequestConfirmation();
  const dosePlans = useSelector(selectDosePlans);
  const { medicationName } = useSelector(selectProfile);
  const [defaultValues] = useState(() => {
    const startDate = route.params?.plan.startDate ?? today;
    const plan = findApplicablePlan(dosePlans, startDate, medicationName);
    return createFormValues(plan, startDate, formatNumber);
  });
  const form = useSchemaForm({
    defaultValues,
    createSchema: () => dosePlanSchema,
    toRecord: values => ({
      ...values,
      dosesMg: values.dosesMg.slice(0, DOSE_COUNT_BY_PATTERN[values.pattern]),
      medicationName,
      updatedAt: getInstant(),
    }),
  });
  const { control } = form;
  const editor = useRecordEditor(form, savePlan);
  const { field: pattern } = useController({
    control,
    name: 'pattern',
    rules: { deps: 'dosesMg' },
  });
  const startDate = useFieldController(control, 'startDate');

  async function savePlan(plan) {
    const isConfirmed = await requestConfirmation({
      title: t('plan.reviewTitle'),
      message: t('plan.reviewMessage', { medication: medicationName }),
      content: <PlanReview plan={plan} storedPlans={dosePlans} />,
      confirmLabel: t('plan.reviewConfirm'),
      cancelLabel: t('form.changeValue'),
    });
    if (isConfirmed) {
      await editor.commitAndClose(dosePlanSaved(plan), {
        message: t('plan.saved'),
      });
    }
  }

  return (
    <FormScreen
      title={t('plan.title')}
      submitLabel={t('plan.save')}
      control={control}
      editor={editor}
    >
      <AppText color="textSecondary">{t('plan.intro')}</AppText>
      <SegmentedControl
        label={t('plan.patternLabel')}
        options={PLAN_PATTERNS.map(value => ({
          value,
          label: t(`plan.pattern.${value}`),
        }))}
        value={pattern.value}
        onChange={pattern.onChange}
      />
      <PlanDoseFields control={control} />
      <DateField
        label={t('plan.starts')}
        value={startDate.field.value}
        errorText={startDate.errorText}
        onChange={startDate.field.onChange}
      />
      <PlanList onDelete={editor.deleteRecord} />
    </FormScreen>
  );
}
