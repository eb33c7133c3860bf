import { useState } from 'react';
import { useSelector } from 'react-redux';
import { v4 as createId } from 'uuid';
import { getInstant, getNow, useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { getDatePart } from '../../domain/dates';
import { findApplicablePlan, getPlannedMg } from '../../domain/dosePlans';
import { createDoseEntrySchema } from '../../domain/schemas/doseEntrySchema';
import useFreshDefaults from '../../hooks/useFreshDefaults';
import useSchemaForm from '../../hooks/useSchemaForm';
import { selectDosePlans, selectProfile } from '../../store/selectors';

const AMOUNT_FIELDS = ['plannedMg', 'takenMg'];

/**
 * The dose form's values, whose amounts follow the plan of the chosen date until edited.
 *
 * @param {{entry: ?Object, date: ?string}} params The entry to edit, or the date to log.
 */
export default function useDoseForm({ entry, date: initialDate }) {
  const { formatNumber } = useLocale();
  const today = useToday();
  const dosePlans = useSelector(selectDosePlans);
  const { medicationName } = useSelector(selectProfile);

  const formatAmount = doseMg => (doseMg === null ? '' : formatNumber(doseMg));

  /** `{plan, plannedMg}` for `date`; `plannedMg` is null without a plan. */
  function getPrescription(date) {
    const plan = findApplicablePlan(dosePlans, date, medicationName);
    return { plan, plannedMg: plan ? getPlannedMg(plan, date) : null };
  }

  /** An amount that a stored entry got from the user, not from the plan, moves with it. */
  function getPrefilledAmounts(date) {
    const { plannedMg } = getPrescription(date);
    const keepsPlannedMg =
      entry &&
      (date === entry.date ||
        entry.plannedMg !== getPrescription(entry.date).plannedMg);
    const prefilledMg = keepsPlannedMg ? entry.plannedMg : plannedMg;
    return {
      plannedMg: formatAmount(prefilledMg),
      takenMg: formatAmount(entry?.takenMg ?? (prefilledMg || null)),
    };
  }

  function createValues() {
    const date = entry?.date ?? initialDate ?? getDatePart(getNow());
    return {
      id: entry?.id ?? createId(),
      date,
      status: entry?.status ?? 'taken',
      note: entry?.note ?? '',
      ...getPrefilledAmounts(date),
    };
  }

  const [defaultValues] = useState(createValues);
  const form = useSchemaForm({
    defaultValues,
    createSchema: createDoseEntrySchema,
    toRecord: values => ({ ...values, updatedAt: getInstant() }),
  });
  useFreshDefaults(form, createValues);

  const [editedAmounts, setEditedAmounts] = useState({});
  const markAmountEdited = name =>
    setEditedAmounts(edited => ({ ...edited, [name]: true }));

  function changeDate(date) {
    const amounts = getPrefilledAmounts(date);
    const changes = { date, ...(date > today && { status: 'skipped' }) };
    for (const name of AMOUNT_FIELDS.filter(field => !editedAmounts[field])) {
      changes[name] = amounts[name];
    }
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  }

  return { form, changeDate, markAmountEdited, getPrescription };
}
