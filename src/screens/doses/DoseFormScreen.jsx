import { StackActions } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Banner from '../../components/common/Banner';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import { DOSE_STATUS_APPEARANCE } from '../../config/icons';
import { getNow, useToday } from '../../context/ClockContext';
import { useRequestConfirmation } from '../../context/ConfirmContext';
import { useLocale } from '../../context/LocaleContext';
import {
  DOSE_STATUSES,
  needsAmountConfirmation,
} from '../../domain/doseEntries';
import useRecordEditor from '../../hooks/useRecordEditor';
import { describeDay, describeDoseEntry } from '../../i18n/describeRecords';
import { ROUTES } from '../../navigation/routes';
import { selectDoseEntry } from '../../store/selectors';
import {
  doseEntryDeleted,
  doseEntrySaved,
} from '../../store/slices/doseEntriesSlice';
import DoseDateField from './DoseDateField';
import PlannedAmountField from './PlannedAmountField';
import TakenAmountField from './TakenAmountField';
import useDoseForm from './useDoseForm';

/** Route parameters: `entry` to edit one, or the `date` to log, which defaults to today. */
export default function DoseFormScreen({ navigation, route }) {
  const params = route.params ?? {};
  const previousRecord = params.entry;
  const locale = useLocale();
  const { t, formatDate, formatNumber } = locale;
  const today = useToday();
  const requestConfirmation = useRequestConfirmation();
  const { form, changeDate, markAmountEdited, getPrescription } =
    useDoseForm(params);
  const { control } = form;
  const editor = useRecordEditor(form, saveEntry);

  const [id, date, status] = useWatch({
    control,
    name: ['id', 'date', 'status'],
  });
  const entryOnDate = useSelector(state => selectDoseEntry(state, date));
  const conflict = entryOnDate &&
    entryOnDate.id !== id && {
      title: t('dose.existingTitle'),
      message: t('dose.existingMessage', {
        date: describeDay(date, today, locale),
        summary: describeDoseEntry(entryOnDate, locale),
      }),
    };

  // Only a typed note is worth the discard question: the existing entry has its own amounts.
  function editExistingEntry() {
    const action = StackActions.replace(ROUTES.doseForm, {
      entry: entryOnDate,
    });
    if (form.getValues('note') === (previousRecord?.note ?? '')) {
      editor.finishEditing(action);
    } else {
      navigation.dispatch(action);
    }
  }

  async function saveEntry(record) {
    if (conflict) {
      const confirmLabel = t('dose.editExisting');
      if (await requestConfirmation({ ...conflict, confirmLabel })) {
        editExistingEntry();
      }
      return;
    }
    const amount = formatNumber(record.takenMg);
    const isConfirmed =
      !needsAmountConfirmation(record) ||
      (await requestConfirmation({
        title: t('dose.confirmTitle', { amount }),
        message: t('dose.confirmMessage', {
          planned: formatNumber(record.plannedMg),
        }),
        confirmLabel: t('dose.confirmSave', { amount }),
        cancelLabel: t('form.changeValue'),
      }));
    if (isConfirmed) {
      await editor.commitAndClose(
        doseEntrySaved({ record, previousRecord, now: getNow() }),
        { message: t('dose.saved') },
      );
    }
  }

  function getStatusHint() {
    if (date > today) {
      return t('dose.futureHint');
    }
    return status === 'taken' ? null : t(`dose.statusHint.${status}`);
  }

  return (
    <FormScreen
      title={previousRecord ? t('dose.edit') : t('dose.log')}
      submitLabel={t('dose.save')}
      control={control}
      editor={editor}
      deletion={
        previousRecord && {
          label: t('dose.delete'),
          title: t('dose.deleteTitle'),
          message: t('dose.deleteMessage', {
            date: formatDate(previousRecord.date),
          }),
          action: doseEntryDeleted(previousRecord),
          successMessage: t('dose.deleted'),
        }
      }
    >
      <DoseDateField
        control={control}
        isNewEntry={!previousRecord}
        onChange={changeDate}
      />
      {conflict && (
        <Banner
          tone="low"
          icon="information-outline"
          {...conflict}
          action={{
            label: t('dose.editExisting'),
            onPress: editExistingEntry,
          }}
        />
      )}
      <ChoiceField
        control={control}
        name="status"
        label={t('dose.status')}
        hint={getStatusHint()}
        options={(date > today ? ['skipped'] : DOSE_STATUSES).map(value => ({
          value,
          label: t(`doseStatus.${value}`),
          icon: DOSE_STATUS_APPEARANCE[value].icon,
        }))}
      />
      {status === 'taken' && (
        <TakenAmountField
          control={control}
          onEdit={() => markAmountEdited('takenMg')}
        />
      )}
      <PlannedAmountField
        control={control}
        prescription={getPrescription(date)}
        onEdit={() => markAmountEdited('plannedMg')}
      />
      <NoteField control={control} placeholder={t('dose.notePlaceholder')} />
    </FormScreen>
  );
}
