const FIRST_LAUNCH = { scenario: 'firstLaunch' };

async function openTreatmentStep(app) {
  await app.findControl('checkbox', 'onboarding.accept').click();
  await app.pressButton('onboarding.continue');
}

export const STARTUP_STATES = {
  'startup-launch': {
    options: { failureMode: 'slowRead' },
    findProof: app => app.findControl('progressbar', 'startup.loading'),
  },
  'startup-load-error': {
    options: { failureMode: 'read' },
    text: 'startup.loadError.title',
  },
  'startup-newer-version': {
    options: { scenario: 'newerVersion' },
    text: 'startup.newerVersion.title',
  },
  'startup-render-error': {
    options: { failureMode: 'render' },
    text: 'startup.renderError.title',
  },

  'onboarding-welcome': { options: FIRST_LAUNCH, text: 'onboarding.welcome' },
  'onboarding-language': {
    options: FIRST_LAUNCH,
    navigate: app => app.pressButton('settings.language'),
    text: 'settings.language',
  },
  'onboarding-not-accepted': {
    options: FIRST_LAUNCH,
    navigate: app => app.pressButton('onboarding.continue'),
    text: 'onboarding.acceptRequired',
  },
  'onboarding-invalid-fields': {
    options: FIRST_LAUNCH,
    async navigate(app) {
      await openTreatmentStep(app);
      await app.fillField('target.low', '4');
      await app.pressButton('onboarding.start');
    },
    text: 'errors.boundsReversed',
  },
  'onboarding-failed-save': {
    options: { ...FIRST_LAUNCH, failureMode: 'write' },
    async navigate(app) {
      await openTreatmentStep(app);
      await app.selectOption('medication.warfarin');
      await app.fillField('medication.tabletStrength', '5');
      await app.pressButton('onboarding.start');
    },
    text: 'errors.saveFailed',
  },
};
