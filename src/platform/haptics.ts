import { noop } from 'es-toolkit/function/noop';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../services/system';

export const haptics: Haptics = {
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
  },
};
