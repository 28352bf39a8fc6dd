import type { Tour } from './Tour';

const lists: Tour = {
  name: 'lists',
  query: 'data=samples',
  isMain: true,
  async run(app, inspectState) {
    const { t } = app;
    const title = app.getSampleTitle('dentist');
    await inspectState('upcoming', t('upcoming.group.overdue'));
    await app.selectTab('Folders');
    await inspectState('folders', t('folders.recent'));
    await app.pressControl(t('common.types.bill'));
    await app.swipeRow(app.getSampleTitle('holidayFlat'));
    await inspectState('folder-swipe', t('status.markDone'));
    await app.pressControl(t('status.markDone'));
    await inspectState('folder-undo', t('common.undo'));
    await app.selectTab('History');
    await app.findText(t('common.undo')).waitFor({ state: 'hidden' });
    await inspectState('history', t('history.paidInYear'));
    await app.pressControl(t('common.types.contract'), 'radio');
    await app.swipeRow(app.getSampleTitle('mobilePlan'));
    await inspectState('history-swipe', t('status.restore'));
    await app.pressControl(t('search.all'));
    await inspectState('search', t('search.hintTitle'));
    await app.page.getByRole('searchbox').fill('zahlbar');
    await inspectState('search-results', title);
    await app.page.getByRole('searchbox').fill('xyz');
    await inspectState('search-empty', t('search.noResultsTitle'));
  },
};

const settings: Tour = {
  name: 'settings',
  query: 'data=samples',
  isMain: true,
  async run(app, inspectState) {
    const { t } = app;
    await app.selectTab('Settings');
    await inspectState('overview', t('settings.general'));
    await app.pressControl(t('settings.language'));
    await inspectState('language', 'Italiano');
    await app.dismissSheet();
    await app.pressControl(t('settings.timeOfDay'));
    await inspectState('time', t('common.done'));
    await app.dismissSheet();

    const screens = [
      ['country', t('settings.country'), t('settings.otherCountries')],
      ['default-reminders', t('settings.defaultReminders'), t('settings.defaultRemindersHint')],
      ['reminder-check', t('settings.check.title'), t('settings.check.granted')],
      ['about', t('about.title'), t('about.yourData')],
    ];
    for (const [stateName, label, expectedText] of screens) {
      await app.pressControl(label);
      await inspectState(stateName, expectedText);
      await app.goBack();
    }
    await app.findControl(t('about.title')).scrollIntoViewIfNeeded();
    await inspectState('overview-end', t('settings.privacy'));
  },
};

const backup: Tour = {
  name: 'backup',
  query: 'data=samples',
  async run(app, inspectState) {
    const { t } = app;
    await app.selectTab('Settings');
    await app.pressControl(t('backup.export.action'));
    await inspectState('export-ready', t('backup.export.ready'));
    const downloading = app.page.waitForEvent('download');
    await app.pressControl(t('backup.export.save'));

    await app.pickFile(t('backup.import.action'), await (await downloading).path());
    await inspectState('import-summary', t('backup.import.merge'));
    await app.pressControl(t('backup.import.replace'), 'radio');
    await app.pressControl(t('backup.import.action'));
    await inspectState('import-confirmation', t('backup.import.confirmTitle'));
    await app.dismissSheet();

    const textFile = {
      name: 'notes.zip',
      mimeType: 'application/zip',
      buffer: Buffer.from('notes'),
    };
    await app.pickFile(t('backup.import.action'), textFile);
    await inspectState('import-refused', t('backup.import.failed'));
    await app.pressControl(t('common.close'));

    await app.pressControl(t('backup.age.today'));
    await inspectState('manual', t('backup.strategyHint'));
    await app.pressControl(t('backup.mode.weekly'), 'radio');
    await inspectState('weekly', t('backup.directoryHint'));

    await app.openApp('failure=backup');
    await app.selectTab('Settings');
    await app.pressControl(t('backup.age.today'));
    await app.pressControl(t('backup.backUpNow'));
    await inspectState('failed', t('backup.failedTitle'));

    await app.openApp('failure=zipping');
    await app.selectTab('Settings');
    await app.pressControl(t('backup.export.action'));
    await inspectState('export-progress', t('backup.progress.export'));
  },
};

export const TAB_TOURS = [lists, settings, backup];
