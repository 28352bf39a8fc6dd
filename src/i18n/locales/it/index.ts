import about from './about.json';
import analysis from './analysis.json';
import backup from './backup.json';
import calendar from './calendar.json';
import capture from './capture.json';
import common from './common.json';
import detail from './detail.json';
import fieldError from './fieldError.json';
import fields from './fields.json';
import folders from './folders.json';
import history from './history.json';
import letter from './letter.json';
import lists from './lists.json';
import notification from './notification.json';
import onboarding from './onboarding.json';
import pages from './pages.json';
import pay from './pay.json';
import review from './review.json';
import scanner from './scanner.json';
import search from './search.json';
import settings from './settings.json';
import shell from './shell.json';
import status from './status.json';
import tabs from './tabs.json';
import upcoming from './upcoming.json';

export const it = {
  about,
  analysis,
  backup,
  calendar,
  capture,
  common,
  detail,
  fieldError,
  fields,
  folders,
  history,
  letter,
  lists,
  notification,
  onboarding,
  pages,
  pay,
  review,
  scanner,
  search,
  settings,
  shell,
  status,
  tabs,
  upcoming,
};
