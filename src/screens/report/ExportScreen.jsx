import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ListGroup from '../../components/common/ListGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SwitchRow from '../../components/common/SwitchRow';
import DateRangeFields from '../../components/forms/DateRangeFields';
import FooterError from '../../components/forms/FooterError';
import TextField from '../../components/forms/TextField';
import { spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { DEFAULT_PERIOD } from '../../domain/dateRanges';
import { profileSchema } from '../../domain/schemas/profileSchema';
import useAnnouncement from '../../hooks/useAnnouncement';
import useCommit from '../../hooks/useCommit';
import useDateRangeSelection from '../../hooks/useDateRangeSelection';
import useExclusiveTask from '../../hooks/useExclusiveTask';
import useSchemaForm from '../../hooks/useSchemaForm';
import { countReportNotes, hasReportData } from '../../report/buildReportModel';
import { selectPeriodSummary, selectProfile } from '../../store/selectors';
import { profileUpdated } from '../../store/slices/profileSlice';
import ReportPreview from './ReportPreview';
import useReportExport from './useReportExport';

const displayNameSchema = profileSchema.pick({ displayName: true });

export default function ExportScreen({ navigation }) {
  const { t } = useLocale();
  const commit = useCommit();
  const [runTask, isWorking] = useExclusiveTask();
  const { exportReport, progressText, hasFailed } = useReportExport();
  useAnnouncement(progressText);
  const chartRef = useRef(null);

  const selection = useDateRangeSelection(DEFAULT_PERIOD);
  const { dateRange } = selection;
  const [includesDoses, setIncludesDoses] = useState(true);
  const [includesNotes, setIncludesNotes] = useState(true);
  const options = { includesDoses, includesNotes };
  const summary = useSelector(state => selectPeriodSummary(state, dateRange));
  const hasData = hasReportData(summary, options);

  const storedName = useSelector(state => selectProfile(state).displayName);
  const [offersName] = useState(storedName === null);
  const form = useSchemaForm({
    defaultValues: { displayName: storedName ?? '' },
    createSchema: () => displayNameSchema,
  });

  async function shareReport({ displayName }) {
    Keyboard.dismiss();
    const isNameStored =
      displayName === storedName ||
      (await commit(profileUpdated({ displayName })));
    if (isNameStored) {
      await exportReport({ dateRange, options, chartView: chartRef.current });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('export.title')} onBack={navigation.goBack} />
      }
      footer={
        <>
          {hasFailed && <FooterError message={t('export.failed')} />}
          <Button
            label={progressText ?? t('export.share')}
            icon="tray-arrow-up"
            isBusy={isWorking}
            isDisabled={!hasData}
            onPress={() => runTask(form.handleSubmit(shareReport))}
          />
        </>
      }
    >
      {/* A change during the export would leave the chart and the tables out of step. */}
      <View style={[styles.content, isWorking && styles.locked]}>
        <DateRangeFields selection={selection} />
        {hasData ? (
          <ReportPreview
            summary={summary}
            includesDoses={includesDoses}
            chartRef={chartRef}
          />
        ) : (
          <EmptyState
            icon="file-search-outline"
            title={t('export.noData')}
            message={t('export.noDataMessage')}
          />
        )}
        <ListGroup>
          <SwitchRow
            icon="pill"
            title={t('export.includeDoses')}
            subtitle={t('export.entryCount', {
              count: summary.doseEntries.length,
            })}
            isOn={includesDoses}
            onChange={setIncludesDoses}
          />
          <SwitchRow
            icon="note-text-outline"
            title={t('export.includeNotes')}
            subtitle={t('export.noteCount', {
              count: countReportNotes(summary, options),
            })}
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </ListGroup>
        {offersName && (
          <TextField
            control={form.control}
            name="displayName"
            label={t('export.name')}
            icon="account-outline"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
