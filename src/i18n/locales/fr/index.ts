import common from './common.json';
import notification from './notification.json';

export const fr = {
  common,
  notification,
};
