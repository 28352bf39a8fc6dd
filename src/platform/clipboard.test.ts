import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('copies the text unchanged', async () => {
  await clipboard.copyText('120.50');
  expect(setStringAsync).toHaveBeenCalledWith('120.50');
});
