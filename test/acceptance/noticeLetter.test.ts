import { screen } from '@testing-library/react-native';

import {
  getField,
  GYM_CONTRACT,
  launchApp,
  listErrors,
  pressButton,
  restartApp,
  selectRadio,
  typeText,
} from './support';

describe('the notice letter', () => {
  const SENDER = 'Household 4B\nFeldweg 2\n3000 Bern';
  const RECIPIENT = 'Kraftraum AG\nPostfach\n3001 Bern';

  async function openLetter() {
    await pressButton('Gym membership');
    await pressButton('Write notice');
  }

  async function writeLetter() {
    const services = await launchApp({ documents: [GYM_CONTRACT] });
    await openLetter();
    await typeText('From', SENDER);
    await typeText('To', RECIPIENT);
    await typeText('Contract number', 'K-2041');
    return services;
  }

  test('is shared as a PDF that cancels as of the last day or the next possible date', async () => {
    const { printer, sharing } = await writeLetter();

    await pressButton('Share PDF');

    expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
    for (const expectedText of [
      SENDER,
      RECIPIENT,
      'K-2041',
      'as of 30 April 2027 or the next possible date',
    ]) {
      expect(printer.createdPdfs[0].html).toContain(expectedText);
    }
  });

  test('is printed in the chosen language', async () => {
    const { printer } = await writeLetter();

    await selectRadio('Français');
    await pressButton('Print');

    expect(printer.printedUris).toHaveLength(1);
    expect(printer.createdPdfs[0].html).toContain('30 avril 2027');
  });

  test('keeps edited text as text, not as markup', async () => {
    const { printer } = await writeLetter();

    await typeText('Text', '<b>Moving</b> & leaving');
    await pressButton('Print');

    expect(printer.createdPdfs[0].html).toContain('&lt;b&gt;Moving&lt;/b&gt; &amp; leaving');
  });

  test('remembers the sender, the recipient and the contract number', async () => {
    const services = await writeLetter();
    await pressButton('Print');

    await restartApp(services);
    await openLetter();

    expect(getField('From')).toHaveProp('value', SENDER);
    expect(getField('To')).toHaveProp('value', RECIPIENT);
    expect(getField('Contract number')).toHaveDisplayValue('K-2041');
  });

  test('says that it is not legal advice', async () => {
    await launchApp({ documents: [GYM_CONTRACT] });

    await openLetter();

    expect(screen.getByText('A template, not legal advice')).toBeVisible();
  });

  test('is not sent without a sender', async () => {
    const { sharing } = await launchApp({ documents: [GYM_CONTRACT] });
    await openLetter();

    await pressButton('Share PDF');

    expect(listErrors()).toEqual(['Enter a name and an address.']);
    expect(sharing.sharedFiles).toEqual([]);
  });
});
