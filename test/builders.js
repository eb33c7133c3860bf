/** Valid records with neutral defaults. A test overrides only what it is about. */
import { groups, sort } from 'd3-array';
import { v4 as createId } from 'uuid';
import { getYearPart } from '../src/domain/dates';
import { compareResults } from '../src/domain/inrResults';
import { listNotificationIds } from '../src/domain/reminderSchedule';

const DEFAULT_INSTANT = '2026-01-01T08:00:00.000Z';

export function buildProfile(overrides) {
  return {
    id: createId(),
    displayName: null,
    medicationName: 'Warfarin',
    tabletMg: 5,
    hasSingleTabletStrength: false,
    language: 'en',
    disclaimerAcceptedAt: DEFAULT_INSTANT,
    analyticsEnabled: true,
    ...overrides,
  };
}

export function buildRangePeriod(overrides) {
  return {
    id: createId(),
    low: 2,
    high: 3,
    startDate: '2026-01-01',
    endDate: null,
    ...overrides,
  };
}

export function buildResult(overrides) {
  return {
    id: createId(),
    inr: 2.5,
    measuredAt: '2027-01-08T09:00',
    ptSeconds: null,
    source: 'lab',
    note: null,
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildDoseEntry({ status = 'taken', ...overrides } = {}) {
  return {
    id: createId(),
    date: '2027-01-08',
    status,
    takenMg: status === 'taken' ? 5 : null,
    plannedMg: 5,
    note: null,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildDosePlan(overrides) {
  return {
    id: createId(),
    startDate: '2026-09-28',
    pattern: 'daily',
    dosesMg: [5],
    medicationName: 'Warfarin',
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildReminder(overrides) {
  const reminder = {
    id: createId(),
    type: 'dose',
    title: '',
    time: '19:00',
    weekdays: null,
    intervalDays: null,
    nextDate: null,
    enabled: true,
    ...overrides,
  };
  return { ...reminder, notificationIds: listNotificationIds(reminder) };
}

/** The store's state for an onboarded user with the given records. */
export function buildState({
  profile = buildProfile(),
  rangePeriods = [buildRangePeriod()],
  results = [],
  doseEntries = [],
  dosePlans = [],
  reminders = [],
} = {}) {
  return {
    profile,
    rangePeriods,
    dosePlans,
    reminders,
    inrResultsByYear: Object.fromEntries(
      groups(sort(results, compareResults), result =>
        getYearPart(result.measuredAt),
      ),
    ),
    doseEntriesByYear: Object.fromEntries(
      groups(
        sort(doseEntries, entry => entry.date),
        entry => getYearPart(entry.date),
      ),
    ),
  };
}
