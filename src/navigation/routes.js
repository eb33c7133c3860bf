export const ROUTES = {
  welcome: 'Welcome',
  treatment: 'Treatment',

  tabs: 'Tabs',
  home: 'Home',
  history: 'History',
  trends: 'Trends',
  reminders: 'Reminders',

  inrForm: 'InrForm',
  doseForm: 'DoseForm',
  dosePlan: 'DosePlan',
  reminderForm: 'ReminderForm',
  profileForm: 'ProfileForm',
  targetRangeForm: 'TargetRangeForm',

  ttrMethod: 'TtrMethod',
  export: 'Export',
  settings: 'Settings',
  targetRange: 'TargetRange',
  language: 'Language',
  disclaimer: 'Disclaimer',
  deleteAllData: 'DeleteAllData',
};
