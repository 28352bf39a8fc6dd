import type { Tour } from './Tour';

const LONGEST_TITLE =
  'Nebenkostenabrechnung Stockwerkeigentümergemeinschaft mit Heizung und Warmwasser';

const details: Tour = {
  name: 'detail',
  query: 'data=samples',
  isMain: true,
  async run(app, inspectState) {
    const { t } = app;
    for (const key of ['espresso', 'lease', 'healthInsurance', 'passport', 'mobilePlan'] as const) {
      await app.openSample(key);
      await inspectState(key, t('detail.checkOriginal'));
      await app.goBack();
      await app.goBack();
    }
    await app.openSample('gym');
    await inspectState('contract', t('detail.checkOriginal'));
    await app.pressControl(t('status.markDone'));
    await inspectState('decision', t('status.decision.title'));
    await app.dismissSheet();
    await app.pressControl(t('detail.more'));
    await inspectState('commands', t('calendar.shareOne'));
    await app.pressControl(t('status.delete.document'));
    await inspectState('delete', t('status.delete.message'));
    await app.dismissSheet();
    await app.pressControl(t('letter.action'));
    await inspectState('letter', t('letter.noAdviceTitle'));
  },
};

const forms: Tour = {
  name: 'form',
  query: 'data=samples',
  isMain: true,
  async run(app, inspectState) {
    const { t } = app;
    async function chooseValue(field: string, value: string) {
      await app.pressControl(field);
      await app.pressControl(value, 'radio');
    }

    await app.pressControl(t('common.add'));
    await app.pressControl(t('capture.manual'));
    await inspectState('bill', t('review.title.manual'));
    await app.fillField(t('fields.amount'), '1.234');
    await app.fillField(t('fields.iban'), 'CH00 1234');
    await app.fillField(t('fields.reference'), 'RF00 1234');
    await chooseValue(t('fields.intervalMonths'), t('review.interval.1'));
    await app.findControl(t('common.customOffset')).scrollIntoViewIfNeeded();
    await inspectState('recurrence', t('fields.isPaidAutomatically'));
    await app.pressControl(t('review.save'));
    await inspectState('errors', t('fieldError.titleRequired'));

    await app.pressControl(t('common.type.contract'), 'radio');
    await app.pickDate(t('fields.startDate'), '2024-05-01');
    await chooseValue(t('fields.minTermMonths'), t('common.months', { count: 12 }));
    await app.pressControl(t('fields.renewalMode'));
    await inspectState('renewal', t('review.renewalHint.ends'));
    await app.pressControl(t('review.renewal.continues'), 'radio');
    await app.pressControl(t('fields.endMonths'));
    await inspectState('end-months', t('review.endMonths.title'));
    await app.dismissSheet();
    await app.pressControl(t('fields.noticeValue'));
    await inspectState('notice', t('common.numberOf.months'));
    await app.pressControl(t('common.months', { count: 3 }), 'radio');
    await app.findText(t('review.remindBefore')).scrollIntoViewIfNeeded();
    await inspectState('contract', t('fields.nextEnd'));
    await app.pressControl(t('fields.isHealthInsuranceCH'), 'switch');
    await inspectState('health-question', t('review.health.title'));
    await app.pressControl(t('review.health.confirm'));
    await inspectState('health', t('review.health.label'));
    await app.pressControl(t('common.close'));
    await inspectState('discard', t('common.discard.title'));
  },
};

const longestText: Tour = {
  name: 'longest',
  query: 'data=samples',
  async run(app, inspectState) {
    const { t } = app;
    await app.pressControl(t('common.add'));
    await app.pressControl(t('capture.manual'));
    await app.fillField(t('fields.title'), LONGEST_TITLE);
    await app.fillField(t('fields.amount'), '999999999.99');
    await app.fillField(
      t('fields.issuer'),
      'Liegenschaftsverwaltung und Treuhandgesellschaft Oberland AG',
    );
    await app.pickDate(t('fields.dueDate'), '2026-11-18');
    await app.findText(t('review.allPast')).scrollIntoViewIfNeeded();
    await inspectState('form', t('review.offsetsPast'));
    await app.pressControl(t('review.save'));
    await inspectState('detail', t('detail.checkOriginal'));
    await app.pressControl(t('pay.action'));
    await inspectState('pay', t('pay.copyAmount'));
    await app.dismissSheet();
    await app.goBack();
    await inspectState('upcoming', LONGEST_TITLE);
  },
};

export const DOCUMENT_TOURS = [details, forms, longestText];
