import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import ChoiceField from '../../components/forms/ChoiceField';
import ChoiceGroup from '../../components/forms/ChoiceGroup';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import TimeField from '../../components/forms/TimeField';
import { REMINDER_TYPE_ICONS } from '../../config/icons';
import { getNow, useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useNotifications } from '../../context/NotificationContext';
import { REMINDER_TYPES } from '../../domain/reminderSchedule';
import { createReminderSchema } from '../../domain/schemas/reminderSchema';
import useRecordEditor from '../../hooks/useRecordEditor';
import useSchemaForm from '../../hooks/useSchemaForm';
import {
  reminderDeleted,
  reminderSaved,
} from '../../store/slices/remindersSlice';
import IntervalField from './IntervalField';
import OneOffDateField from './OneOffDateField';
import WeekdaysField from './WeekdaysField';
import {
  DEFAULT_TIME_BY_TYPE,
  RECURRENCES_BY_TYPE,
  toFormValues,
  toReminder,
} from './reminderFormValues';

/** Route parameter: `reminder` to edit one. */
export default function ReminderFormScreen({ route }) {
  const previousRecord = route.params?.reminder;
  const { t } = useLocale();
  const today = useToday();
  const { requestPermission } = useNotifications();
  const [defaultValues] = useState(() => toFormValues(previousRecord, today));
  const toRecord = values => toReminder(values, previousRecord, today);
  const form = useSchemaForm({
    defaultValues,
    createSchema: createReminderSchema,
    toRecord,
  });
  const { control } = form;
  const editor = useRecordEditor(form, saveReminder);
  const values = useWatch({ control });
  const { type, recurrence } = values;
  const { field: time } = useController({
    control,
    name: 'time',
    rules: { deps: 'nextDate' },
  });

  async function saveReminder(record) {
    const isSaved = await editor.commitAndClose(
      reminderSaved({ record, previousRecord, now: getNow() }),
      { message: t('reminders.saved') },
    );
    // The system shows no prompt once the user has decided.
    if (isSaved) {
      requestPermission();
    }
  }

  function changeType(nextType) {
    if (nextType === type) {
      return;
    }
    form.clearErrors();
    form.setValue('type', nextType, { shouldDirty: true });
    form.setValue('recurrence', RECURRENCES_BY_TYPE[nextType][0]);
    if (!previousRecord && time.value === DEFAULT_TIME_BY_TYPE[type]) {
      form.setValue('time', DEFAULT_TIME_BY_TYPE[nextType]);
    }
  }

  return (
    <FormScreen
      title={previousRecord ? t('reminders.edit') : t('reminders.add')}
      submitLabel={t('reminders.save')}
      control={control}
      editor={editor}
      deletion={
        previousRecord && {
          label: t('reminders.delete'),
          title: t('reminders.deleteTitle'),
          message: t('reminders.deleteMessage'),
          action: reminderDeleted(previousRecord.id),
          successMessage: t('reminders.deleted'),
        }
      }
    >
      <ChoiceGroup
        label={t('reminders.typeLabel')}
        options={REMINDER_TYPES.map(value => ({
          value,
          label: t(`reminders.type.${value}`),
          icon: REMINDER_TYPE_ICONS[value],
        }))}
        value={type}
        onChange={changeType}
        hasTwoColumns
      />
      <ChoiceField
        control={control}
        name="recurrence"
        rules={{ onChange: () => form.clearErrors() }}
        label={t('reminders.repeat')}
        options={RECURRENCES_BY_TYPE[type].map(value => ({
          value,
          label: t(`reminders.recurrence.${value}`),
        }))}
        hasTwoColumns
      />
      {recurrence === 'weekdays' && <WeekdaysField control={control} />}
      {recurrence === 'once' && <OneOffDateField control={control} />}
      {recurrence === 'interval' && (
        <IntervalField control={control} draft={toRecord(values)} />
      )}
      <TimeField value={time.value} onChange={time.onChange} />
      <TextField
        control={control}
        name="title"
        label={t('reminders.name')}
        hint={t('reminders.nameHint')}
      />
    </FormScreen>
  );
}
