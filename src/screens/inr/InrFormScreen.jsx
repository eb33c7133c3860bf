import { useState } from 'react';
import { useSelector } from 'react-redux';
import { v4 as createId } from 'uuid';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import NoteField from '../../components/forms/NoteField';
import NumberField from '../../components/forms/NumberField';
import { SOURCE_ICONS } from '../../config/icons';
import { getInstant, getNow, useToday } from '../../context/ClockContext';
import { useRequestConfirmation } from '../../context/ConfirmContext';
import { useLocale } from '../../context/LocaleContext';
import { getTimePart, joinDateTime } from '../../domain/dates';
import {
  classifyResult,
  getConfirmationReason,
  getResultDate,
  INR_SOURCES,
} from '../../domain/inrResults';
import { createInrResultSchema } from '../../domain/schemas/inrResultSchema';
import useFreshDefaults from '../../hooks/useFreshDefaults';
import useRecordEditor from '../../hooks/useRecordEditor';
import useSchemaForm from '../../hooks/useSchemaForm';
import { ROUTES } from '../../navigation/routes';
import {
  selectLastCreatedResult,
  selectRangePeriods,
} from '../../store/selectors';
import {
  inrResultDeleted,
  inrResultSaved,
} from '../../store/slices/inrResultsSlice';
import InrValueField from './InrValueField';
import MeasuredAtField from './MeasuredAtField';

function createNewValues({ source, isPastResult }) {
  const now = getNow();
  return {
    id: createId(),
    inr: '',
    measuredAt: isPastResult ? joinDateTime('', getTimePart(now)) : now,
    source,
    ptSeconds: '',
    note: '',
  };
}

function toFormValues(result, { formatInr, formatNumber }) {
  return {
    ...result,
    inr: formatInr(result.inr),
    ptSeconds: result.ptSeconds === null ? '' : formatNumber(result.ptSeconds),
    note: result.note ?? '',
  };
}

function addTimestamps(values) {
  const instant = getInstant();
  return { createdAt: instant, ...values, updatedAt: instant };
}

/** Route parameters: `result` to edit one, or `isPastResult` to start with no date. */
export default function InrFormScreen({ navigation, route }) {
  const { result: previousRecord, isPastResult } = route.params ?? {};
  const locale = useLocale();
  const { t, formatInr, formatDate } = locale;
  const today = useToday();
  const requestConfirmation = useRequestConfirmation();
  const rangePeriods = useSelector(selectRangePeriods);
  const source = useSelector(selectLastCreatedResult)?.source ?? INR_SOURCES[0];
  const createValues = () =>
    previousRecord
      ? toFormValues(previousRecord, locale)
      : createNewValues({ source, isPastResult });
  const [defaultValues] = useState(createValues);
  const form = useSchemaForm({
    defaultValues,
    createSchema: createInrResultSchema,
    toRecord: addTimestamps,
  });
  useFreshDefaults(form, createValues);
  const { control } = form;
  const editor = useRecordEditor(form, saveResult);

  async function saveResult(record) {
    const value = formatInr(record.inr);
    const { rangeStatus } = classifyResult(record, rangePeriods);
    const reason = getConfirmationReason(form.getValues('inr'), rangeStatus);
    const isConfirmed =
      !reason ||
      (await requestConfirmation({
        title: t('inr.confirmTitle', { value }),
        message: t(`inr.confirmMessage.${reason}`),
        confirmLabel: t('inr.confirmSave', { value }),
        cancelLabel: t('form.changeValue'),
      }));
    if (!isConfirmed) {
      return;
    }

    const canAddAnother = !previousRecord && getResultDate(record) < today;
    const addAnother = {
      label: t('inr.addAnother'),
      onPress: () =>
        navigation.navigate(ROUTES.inrForm, { isPastResult: true }),
    };
    await editor.commitAndClose(
      inrResultSaved({ record, previousRecord, now: getNow() }),
      {
        message: t(`inr.saved.${rangeStatus}`, { value }),
        isWarning: rangeStatus !== 'inRange',
        action: canAddAnother ? addAnother : undefined,
      },
    );
  }

  return (
    <FormScreen
      title={previousRecord ? t('inr.edit') : t('inr.log')}
      submitLabel={t('inr.save')}
      control={control}
      editor={editor}
      deletion={
        previousRecord && {
          label: t('inr.delete'),
          title: t('inr.deleteTitle'),
          message: t('inr.deleteMessage', {
            value: formatInr(previousRecord.inr),
            date: formatDate(getResultDate(previousRecord)),
          }),
          action: inrResultDeleted(previousRecord),
          successMessage: t('inr.deleted'),
        }
      }
    >
      <InrValueField control={control} autoFocus={!previousRecord} />
      <MeasuredAtField control={control} />
      <ChoiceField
        control={control}
        name="source"
        label={t('inr.testedAt')}
        options={INR_SOURCES.map(value => ({
          value,
          label: t(`source.${value}`),
          icon: SOURCE_ICONS[value],
        }))}
      />
      <NumberField
        control={control}
        name="ptSeconds"
        label={t('inr.pt')}
        unit={t('inr.seconds')}
      />
      <NoteField control={control} placeholder={t('inr.notePlaceholder')} />
    </FormScreen>
  );
}
