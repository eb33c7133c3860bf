import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import useTrackEvent from '../../hooks/useTrackEvent';
import createReport from '../../report/createReport';

// Building a long report blocks the thread, so the progress text must be drawn first.
const waitForFrame = () =>
  new Promise(resolve => requestAnimationFrame(resolve));

/**
 * Captures the chart, renders the PDF and opens the share sheet.
 *
 * @returns {{exportReport: function(Object): Promise, progressText: ?string, hasFailed: boolean}}
 *   `exportReport({dateRange, options, chartView})`
 */
export default function useReportExport() {
  const navigation = useNavigation();
  const store = useStore();
  const { pdf, sharing, viewCapture } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const trackEvent = useTrackEvent();
  const [progressText, setProgressText] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function renderFile({ dateRange, options, chartView }) {
    setProgressText(t('export.progress.preparing'));
    await waitForFrame();
    const chartDataUri = await viewCapture.captureDataUri(chartView);
    const { pageCount, ...pdfOptions } = createReport(store.getState(), {
      dateRange,
      options,
      today,
      chartDataUri,
      locale,
    });
    setProgressText(t('export.progress.rendering', { count: pageCount }));
    return pdf.createFile(pdfOptions);
  }

  async function exportReport(request) {
    setHasFailed(false);
    try {
      const filePath = await renderFile(request);
      // A user who has left the screen no longer expects the share sheet.
      if (navigation.isFocused()) {
        await sharing.sharePdf({ filePath, title: t('report.title') });
        trackEvent('report/exported');
      }
    } catch {
      setHasFailed(true);
    } finally {
      setProgressText(null);
    }
  }

  return { exportReport, progressText, hasFailed };
}
