const createSettingState = (key, text, scenario = 'typical') => ({
  options: { scenario },
  navigate: app => app.openSetting(key),
  text,
});

const openExport = app => app.pressButton('export.title');

async function shareReport(app) {
  await openExport(app);
  await app.pressButton('export.share');
}

export const SETTINGS_STATES = {
  'export-ready': { navigate: openExport, text: 'export.inThisReport' },
  'export-no-data': {
    options: { scenario: 'empty' },
    navigate: openExport,
    text: 'export.noData',
  },
  'export-working': {
    options: { failureMode: 'slowPdf' },
    navigate: shareReport,
    findProof: app => app.page.locator('[aria-busy="true"]'),
  },
  'export-failed': {
    options: { failureMode: 'pdf' },
    navigate: shareReport,
    text: 'export.failed',
  },

  'settings-list': {
    navigate: app => app.pressButton('settings.title'),
    text: 'settings.localOnly',
  },
  'settings-profile': createSettingState('profile.title', 'profile.nameHint'),
  'settings-target': createSettingState(
    'target.title',
    'target.historyHint',
    'longHistory',
  ),
  'settings-target-form': {
    async navigate(app) {
      await app.openSetting('target.title');
      await app.pressButton('target.change');
    },
    text: 'target.save',
  },
  'settings-language': {
    navigate: app => app.openSetting('settings.language'),
    findProof: app => app.page.getByRole('radio', { name: 'English' }),
  },
  'settings-disclaimer': createSettingState(
    'disclaimer.title',
    'disclaimer.advice',
  ),
  'settings-delete': {
    async navigate(app) {
      await app.openSetting('deleteAll.title');
      await app.pressButton('deleteAll.confirm');
    },
    findProof: app => app.page.getByRole('alert'),
  },
};
