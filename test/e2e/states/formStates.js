async function typeInr(app, text) {
  await app.pressButton('inr.log');
  await app.fillField('inr.value', text);
}

const saveInr = text => async app => {
  await typeInr(app, text);
  await app.pressButton('inr.save');
};

const saveDose = text => async app => {
  await app.pressButton('dose.log');
  await app.fillField('dose.taken', text);
  await app.pressButton('dose.save');
};

async function editResult(app) {
  await app.openTab('history');
  await app.pressRow(/^INR 3[.,]4/);
}

const openPlan = app => app.openSetting('plan.title');

export const FORM_STATES = {
  'inr-new': { navigate: app => app.pressButton('inr.log'), text: 'inr.value' },
  'inr-high': {
    navigate: app => typeInr(app, '3.8'),
    text: 'inr.warning.high',
  },
  'inr-edit': { navigate: editResult, text: 'inr.edit' },
  'inr-field-errors': {
    async navigate(app) {
      await typeInr(app, '20');
      await app.pressRow(`${app.t('common.time')}:`);
      await app.fillPicker('23:00');
      await app.fillField('inr.pt', '2.5.1');
      await app.fillField('common.note', 'Too long. '.repeat(60));
      await app.pressButton('inr.save');
    },
    text: 'errors.resultInFuture',
  },
  'inr-confirmation': {
    navigate: saveInr('6'),
    text: 'inr.confirmMessage.high',
  },
  'inr-saving': {
    options: { failureMode: 'slowWrite' },
    navigate: saveInr('2.5'),
    findProof: app => app.page.locator('[aria-busy="true"]'),
  },
  'inr-failed-save': {
    options: { failureMode: 'write' },
    navigate: saveInr('2.5'),
    text: 'errors.saveFailed',
  },
  'inr-add-another': {
    async navigate(app) {
      await typeInr(app, '1.7');
      await app.pressRow(`${app.t('common.date')}:`);
      await app.fillPicker('2026-08-03');
      await app.pressButton('inr.save');
    },
    text: 'inr.addAnother',
  },
  'inr-discard': {
    async navigate(app) {
      await typeInr(app, '2.5');
      await app.pressButton('common.close');
    },
    text: 'form.discardTitle',
  },
  'inr-delete': {
    async navigate(app) {
      await editResult(app);
      await app.pressButton('inr.delete');
    },
    text: 'inr.deleteTitle',
  },

  'dose-new': {
    navigate: app => app.pressButton('dose.log'),
    text: 'dose.taken',
  },
  'dose-edit': {
    navigate: app => app.pressButton('doseStatus.missed'),
    text: 'dose.edit',
  },
  'dose-field-error': { navigate: saveDose('12.35'), text: 'form.checkFields' },
  'dose-confirmation': { navigate: saveDose('15'), text: 'form.changeValue' },
  'dose-existing': {
    options: { scenario: 'doseTaken' },
    navigate: app => app.pressButton('dose.log'),
    text: 'dose.existingTitle',
  },
  'dose-after-midnight': {
    options: { scenario: 'yesterdayNotLogged', now: '2027-01-10T00:20:00Z' },
    navigate: app => app.pressButton('dose.log'),
    text: 'dose.afterMidnight',
  },
  'dose-future': {
    async navigate(app) {
      await app.pressButton('dose.log');
      await app.selectOption('dose.otherDay');
      await app.fillPicker('2027-01-13');
    },
    text: 'dose.futureHint',
  },

  'plan-new-field-error': {
    options: { scenario: 'empty' },
    async navigate(app) {
      await app.pressButton('home.addPlan');
      await app.pressButton('plan.save');
    },
    text: 'errors.numberRequired',
  },
  'plan-weekly': { navigate: openPlan, text: 'plan.weeklyTotal' },
  'plan-alternating': {
    options: { scenario: 'upcomingPlan' },
    async navigate(app) {
      await openPlan(app);
      await app.selectOption('plan.pattern.alternating');
    },
    text: 'plan.secondDay',
  },
  'plan-review': {
    options: { scenario: 'upcomingPlan' },
    async navigate(app) {
      await openPlan(app);
      await app.pressButton('plan.save');
    },
    text: 'plan.reviewTitle',
  },
};
