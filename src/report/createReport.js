import {
  selectDoseDays,
  selectDosePlans,
  selectPeriodSummary,
  selectProfile,
} from '../store/selectors';
import buildReportModel from './buildReportModel';
import { getPaper } from './paper';
import renderReportHtml from './renderReportHtml';

/**
 * Everything that the pdf service needs to render the report of `dateRange`.
 *
 * @param {Object} state The store's state.
 * @param {Object} request `{dateRange, options, today, chartDataUri, locale}`
 * @returns {{html: string, pageCount: number, paper: Object, fileName: string}}
 */
export default function createReport(
  state,
  { dateRange, options, today, chartDataUri, locale },
) {
  const model = buildReportModel({
    profile: selectProfile(state),
    summary: selectPeriodSummary(state, dateRange),
    doseDays: selectDoseDays(state, dateRange),
    dosePlans: selectDosePlans(state),
    today,
    options,
  });
  const paper = getPaper(locale.countryCode);

  return {
    ...renderReportHtml({ model, chartDataUri, paper, locale }),
    paper,
    // ASCII, and without the patient's name.
    fileName: `melilot-report-${today}`,
  };
}
