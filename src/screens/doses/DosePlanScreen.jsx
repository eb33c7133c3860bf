import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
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

const BLANK_AMOUNTS = Array(DAYS_PER_WEEK).fill('');

/** The form always holds seven amounts; the pattern decides how many of them count. */
function createFormValues(plan, startDate, formatNumber) {
  const dosesMg = plan ? getDosesStartingOn(plan, startDate) : [];
  return {
    id: createId(),
    startDate,
    pattern: plan?.pattern ?? PLAN_PATTERNS[0],
    dosesMg: BLANK_AMOUNTS.map((blank, index) =>
      index < dosesMg.length ? formatNumber(dosesMg[index]) : blank,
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
  const pattern = useWatch({ control, name: 'pattern' });
  const amountsByPatternRef = useRef({});
  const startDate = useFieldController(control, 'startDate');

  // Each pattern keeps its own amounts: carrying them over would propose a plan.
  function changePattern(nextPattern) {
    const amountsByPattern = amountsByPatternRef.current;
    amountsByPattern[pattern] = [...form.getValues('dosesMg')];
    form.clearErrors();
    form.setValue('pattern', nextPattern, { shouldDirty: true });
    form.setValue('dosesMg', amountsByPattern[nextPattern] ?? BLANK_AMOUNTS, {
      shouldDirty: true,
    });
  }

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
        value={pattern}
        onChange={changePattern}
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
