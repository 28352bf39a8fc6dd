import { screen } from '@testing-library/react-native';

import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../factories';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  createQrBillInput,
  getButton,
  getGroupHeading,
  INVOICE_PAGE,
  launchApp,
  listRows,
  listRowTitles,
  openTab,
  pressButton,
  searchDocuments,
  selectRadio,
  swipeRow,
  typeText,
} from './support';

describe('Upcoming', () => {
  const BILLS = [
    createBillInput({ title: 'Taxes', dueDate: '2027-02-09', amount: 500000 }),
    createBillInput({ title: 'Dentist', dueDate: '2027-01-08', amount: 10000 }),
    createBillInput({ title: 'Hotel', dueDate: '2027-01-17', amount: 8000, currency: 'EUR' }),
    createBillInput({ title: 'Internet', dueDate: '2027-01-16', amount: 4990 }),
  ];

  test('groups the documents by date', async () => {
    await launchApp({ documents: BILLS });

    expect(listRowTitles().map((title) => [getGroupHeading(title), title])).toEqual([
      ['Overdue', 'Dentist'],
      ['Next 7 days', 'Internet'],
      ['Next 30 days', 'Hotel'],
      ['Later', 'Taxes'],
    ]);
  });

  test('sums what is overdue or due in 30 days, without adding currencies together', async () => {
    await launchApp({ documents: BILLS });

    expect(screen.getByText('To pay by 8 Feb')).toBeVisible();
    expect(screen.getByText('149.90')).toBeVisible();
    expect(screen.getByText('plus EUR 80.00')).toBeVisible();
  });
});

describe('Folders', () => {
  async function openFolders() {
    await launchApp({
      documents: [
        createBillInput({ title: 'Dentist', isPaid: true }),
        createBillInput({ title: 'Electricity', issuer: 'Talstrom AG' }),
        createWarrantyInput(),
      ],
    });
    await openTab('Folders');
  }

  test('each tile counts all documents of its type', async () => {
    await openFolders();

    for (const label of [
      /^Warranties, .*, 1 document$/,
      /^Bills, .*, 2 documents$/,
      /^Contracts, .*, 0 documents$/,
      /^Others, .*, 0 documents$/,
    ]) {
      expect(getButton(label)).toBeVisible();
    }
  });

  test('a folder lists its open documents first', async () => {
    await openFolders();

    await pressButton('Bills');

    expect(listRowTitles()).toEqual(['Electricity', 'Dentist']);
  });

  test('a folder is searched by issuer', async () => {
    await openFolders();
    await pressButton('Bills');

    await typeText('Search title or issuer', 'talstrom');

    expect(listRowTitles()).toEqual(['Electricity']);
  });
});

describe('History', () => {
  async function openHistory() {
    await launchApp({ documents: [createWarrantyInput({ warrantyMonths: 7 }), createBillInput()] });
    await swipeRow('Electricity', 'Mark done');
    await openTab('History');
  }

  test('lists the newest first, by month', async () => {
    await openHistory();

    expect(listRowTitles().map((title) => [getGroupHeading(title), title])).toEqual([
      ['January 2027', 'Electricity'],
      ['October 2026', 'Espresso machine'],
    ]);
  });

  test('is filtered by type', async () => {
    await openHistory();

    await selectRadio('Warranties');

    expect(listRowTitles()).toEqual(['Espresso machine']);
  });
});

describe('Search', () => {
  const DOCUMENTS = [
    createQrBillInput({ title: 'Stromrechnung' }),
    createContractInput({ title: 'Insurance', issuer: 'Säntis Kasse' }),
    createOtherInput({ title: 'Voucher', notes: '20% off in the spring' }),
    { ...createWarrantyInput({ title: 'Bicycle' }), files: [createFakePdf([INVOICE_PAGE])] },
  ];

  test.each([
    ['part of a title', 'STROM', 'Stromrechnung'],
    ['an issuer without its accent', 'santis', 'Insurance'],
    ['a percent sign in the notes', '%', 'Voucher'],
    ['a reference', '482716002', 'Stromrechnung'],
  ])('finds %s', async (_description, query, expectedTitle) => {
    await launchApp({ documents: DOCUMENTS });

    await searchDocuments(query);

    expect(listRowTitles()).toEqual([expectedTitle]);
  });

  test('finds recognized text, and shows the matching words', async () => {
    await launchApp({ documents: DOCUMENTS });

    await searchDocuments('aaretal');

    expect(listRows()).toEqual([expect.stringMatching(/^Bicycle, .*Velowerk Aaretal GmbH/)]);
  });

  test('says when nothing matches', async () => {
    await launchApp({ documents: DOCUMENTS });

    await searchDocuments('zeppelin');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });
});
