import type { Tour } from './Tour';

const firstLaunch: Tour = {
  name: 'first-launch',
  query: 'data=empty&notifications=denied&camera=denied',
  isMain: true,
  async run(app, inspectState) {
    const { t } = app;
    await inspectState('welcome', t('onboarding.privateTitle'));
    await app.pressControl(t('common.continue'));
    await inspectState('setup', t('onboarding.setupTitle'));
    await app.pressControl(t('common.continue'));
    await inspectState('upcoming-empty', t('upcoming.emptyTitle'));
    await app.pressControl(t('capture.title.newDocument'));
    await inspectState('camera-denied', t('capture.cameraDeniedTitle'));
    await app.dismissSheet();
    await app.selectTab('Folders');
    await inspectState('folders-empty', t('folders.noDates'));
    await app.pressControl(t('common.types.contract'));
    await inspectState('folder-empty', t('folders.emptyTitle.contract'));
    await app.selectTab('History');
    await inspectState('history-empty', t('history.emptyTitle'));
    await app.selectTab('Settings');
    await app.pressControl(t('settings.check.title'));
    await inspectState('notifications-denied', t('settings.check.denied'));
  },
};

const failures: Tour = {
  name: 'failures',
  query: 'data=samples&failure=startup',
  async run(app, inspectState) {
    const { t } = app;
    await inspectState('startup', t('shell.startup.title'));
    await app.openApp('failure=lists');
    await inspectState('list', t('common.loadFailedTitle'));
    await app.openApp('failure=loading');
    await inspectState('loading', t('tabs.Upcoming'));
    await app.openApp('failure=render');
    await app.pressControl(t('common.add'));
    await app.pressControl(t('capture.scan'));
    await inspectState('render', t('shell.render.title'));
    await app.pressControl(t('common.retry'));
    await app.selectTab('Settings');
    await app.pressControl(t('settings.appLock'), 'switch');
    await app.page.getByRole('switch', { name: t('settings.appLock'), checked: true }).waitFor();
    await app.openApp('authentication=failure');
    await inspectState('locked', t('shell.lock.title'));
  },
};

export const LAUNCH_TOURS = [firstLaunch, failures];
