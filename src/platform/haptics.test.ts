import { notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success' },
}));

test('plays the success feedback', () => {
  haptics.signalSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('handles the rejection on a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  notificationAsync.mockReturnValue(rejection);

  haptics.signalSuccess();

  expect(catchRejection).toHaveBeenCalled();
});
