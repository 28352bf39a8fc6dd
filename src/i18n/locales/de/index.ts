import common from './common.json';
import notification from './notification.json';

export const de = {
  common,
  notification,
};
