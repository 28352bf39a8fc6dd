import { createSampleFile } from '../support/AppDriver';
import type { Tour } from './Tour';

const scan: Tour = {
  name: 'scan',
  query: 'data=samples',
  isMain: true,
  async run(app, inspectState) {
    const { t } = app;
    // Holds back the text recognizer, so that Analysis stays on screen.
    const recognizerRelease = Promise.withResolvers<void>();
    await app.page.context().route('**/vendor/worker.min.js', async (route) => {
      await recognizerRelease.promise;
      await route.continue();
    });

    await app.pressControl(t('common.add'));
    await inspectState('methods', t('capture.fileHint'));
    await app.pressControl(t('capture.scan'));
    await inspectState('scanner', t('scanner.billFound'));
    await app.pressControl(t('common.done'));
    await inspectState('analysis', t('analysis.found'));
    recognizerRelease.resolve();
    await app.findControl(t('fields.amount'), 'textbox').focus();
    await inspectState('review', t('review.source.qr'));
    await app.pressControl(t('pages.edit'));
    await inspectState('pages', t('pages.page', { page: 1 }));
    await app.pressControl(t('pages.cropFile', { name: t('pages.page', { page: 1 }) }));
    await inspectState('crop', t('pages.cropTitle'));
    await app.pressControl(t('common.done'));
    await app.goBack();
    await app.pressControl(t('review.save'));
    await inspectState('detail', t('detail.checkOriginal'));
    await app.pressControl(t('common.pageOf', { page: 1, total: 1 }));
    await inspectState('page-viewer', t('common.pageOf', { page: 1, total: 1 }));
    await app.pressControl(t('common.close'));
    await app.pressControl(t('pay.action'));
    await inspectState('pay', t('pay.copyIban'));
    await app.pressControl(t('pay.send'));
    await inspectState('pay-question', t('pay.question'));
    await app.pressControl(t('pay.confirm'));
    await inspectState('detail-paid', t('status.restore'));
    await app.goBack();
    await app.pressControl(t('common.add'));
    await app.pickFile(t('capture.file'), await createSampleFile('electricity'));
    await inspectState('duplicate', t('review.match.keepNew'));
  },
};

const importFiles: Tour = {
  name: 'import',
  query: 'data=samples&sample=letter',
  async run(app, inspectState) {
    const { t } = app;
    async function discardDraft() {
      await app.pressControl(t('common.close'));
      await app.pressControl(t('common.discard.confirm'));
      await app.pressControl(t('common.add'));
    }

    await app.pressControl(t('common.add'));
    await app.pickFile(t('capture.file'), {
      name: 'Rechnung.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('text'),
    });
    await inspectState('refused', t('analysis.failedTitle'));
    await app.pressControl(t('analysis.chooseAgain'));
    await app.pickFile(t('capture.file'), await createSampleFile('tax'));
    await inspectState('slips', t('analysis.slips.message'));
    await app.pressControl(t('analysis.slips.review', { count: 3 }));
    await inspectState('instalment', t('review.saveAndNext'));
    await discardDraft();

    for (const sampleName of ['receipt', 'contract', 'letter'] as const) {
      await app.pickFile(t('capture.file'), await createSampleFile(sampleName));
      await inspectState(sampleName, t('fields.issuer'));
      await discardDraft();
    }
    await app.pressControl(t('capture.scan'));
    await inspectState('foreign-code', t('analysis.notice.codeUnrecognized'));
  },
};

export const CAPTURE_TOURS = [scan, importFiles];
