import type { Unzipped } from 'fflate';

import { createFakeImage, createFakePdf } from '../fakes/fakeFiles';
import { loadDocument } from '../testContext';
import { createArchive, exportBytes, restoreOnNewPhone } from './archives';
import { readState } from './state';

// These archives have only the specification's fields, and omit its optional ones.

const DOCUMENT = {
  id: 'a',
  type: 'other',
  title: 'Title',
  status: 'active',
  source: 'manual',
  createdAt: '2026-12-01T10:00:00Z',
  updatedAt: '2027-01-03T10:00:00Z',
};

function restoreRecords(document: object, data: object = {}, files?: Unzipped) {
  const documents = [{ ...DOCUMENT, ...document }];
  return restoreOnNewPhone(createArchive({ documents, ...data }, files));
}

async function importDocument(document: object, data?: object) {
  return loadDocument(await restoreRecords(document, data), DOCUMENT.id);
}

test('a document of type other needs no details', async () => {
  expect(await importDocument({})).toMatchObject({ issuer: null, details: { expiryDate: null } });
});

test.each(['2027-01-03T11:00:00+01:00', '2027-01-03 05:00:00-0500', '2027-01-03T10:00:00.000123Z'])(
  'the timestamp %s becomes UTC with milliseconds',
  async (updatedAt) => {
    expect(await importDocument({ updatedAt })).toMatchObject({
      updatedAt: '2027-01-03T10:00:00.000Z',
    });
  },
);

test.each(['done', 'archived'])('a document stays %s', async (status) => {
  expect(await importDocument({ status })).toMatchObject({ status, closedDate: '2027-01-03' });
});

test("the settings get the app's additional defaults", async () => {
  const settings = {
    language: 'DE',
    defaultOffsets: { bill: [5] },
    backupFolderUri: 'content://x',
  };
  expect((await readState(await restoreRecords({}, { settings }))).settings).toMatchObject({
    language: 'de',
    defaultOffsets: { bill: [5], other: [90, 30] },
    followUpsOn: true,
    backupDirectoryUri: null,
  });
});

describe('bills', () => {
  function importBill(details: object, document: object = {}, data: object = {}) {
    const bill = { documentId: 'a', currency: 'CHF', dueDate: '2027-02-05', fromQr: false };
    const billDetails = [{ ...bill, ...details }];
    return importDocument({ type: 'bill', ...document }, { billDetails, ...data });
  }

  test.each([
    [120.5, 12050],
    ['120.50', 12050],
    [19.99, 1999],
    ['80', 8000],
    [999999999.99, 99_999_999_999],
    [undefined, null],
  ])('the amount %p is %p minor units', async (amount, expectedAmount) => {
    expect(await importBill({ amount })).toMatchObject({ details: { amount: expectedAmount } });
  });

  test('an IBAN loses its spacing', async () => {
    expect(await importBill({ iban: 'CH08 0899 9000 0071 5302 6' })).toMatchObject({
      details: { iban: 'CH0808999000007153026' },
    });
  });

  test('a paid bill is listed under the day of its payment', async () => {
    const bill = await importBill({ paidAt: '2026-12-20T09:00:00Z' }, { status: 'done' });
    expect(bill).toMatchObject({ closedDate: '2026-12-20' });
  });

  test.each([
    [[], [7, 1], true],
    [[1], [7, 1], true],
    [[3, 14], [14, 3], false],
  ])(
    'reminders at %j give the offsets %j',
    async (offsets, reminderOffsets, usesDefaultOffsets) => {
      const reminders = offsets.map((offsetDays) => ({
        id: `reminder-${offsetDays}`,
        documentId: 'a',
        offsetDays,
        state: 'scheduled',
      }));
      const bill = await importBill({}, {}, { reminders });
      expect(bill).toMatchObject({ reminderOffsets, usesDefaultOffsets });
    },
  );
});

describe('contracts', () => {
  const CONTRACT = {
    documentId: 'a',
    startDate: '2023-01-01',
    minTermMonths: 12,
    renewalMonths: 12,
    noticeValue: 3,
    noticeUnit: 'months',
    nextEndDate: '2028-01-01',
    cancelDeadline: '2027-10-01',
    isHealthInsuranceCH: false,
    outcome: 'pending',
  };

  function restoreContract(details: object) {
    return restoreRecords({ type: 'contract' }, { contractDetails: [{ ...CONTRACT, ...details }] });
  }

  async function importContract(details: object) {
    return (await loadDocument(await restoreContract(details), 'a'))?.details;
  }

  test('dates that follow from the terms need no printed last day', async () => {
    const { documentId, ...expectedDetails } = CONTRACT;
    expect(await importContract({})).toMatchObject({ ...expectedDetails, printedLastDay: null });
  });

  test.each([12, 0])('other dates are kept with renewalMonths %d', async (renewalMonths) => {
    const details = { renewalMonths, nextEndDate: '2027-07-01', cancelDeadline: '2027-04-01' };
    expect(await importContract(details)).toMatchObject(details);
  });

  test('the health-insurance aid keeps 30 November as the last day for notice', async () => {
    const aid = { isHealthInsuranceCH: true, nextEndDate: '2027-12-31' };
    expect(await importContract({ ...aid, cancelDeadline: '2027-11-30' })).toMatchObject({
      nextEndDate: '2028-01-01',
      cancelDeadline: '2027-12-01',
    });
  });

  test('the health-insurance aid is not applied to a contract with its own deadline', async () => {
    expect(await importContract({ isHealthInsuranceCH: true })).toMatchObject({
      cancelDeadline: '2027-10-01',
    });
  });

  test('deadlines before the export are not missed', async () => {
    expect((await readState(await restoreContract({}))).deadlineEvents).toEqual([]);
  });

  test('the inferred terms survive an export', async () => {
    const context = await restoreContract({ nextEndDate: '2027-07-01' });
    const restored = await restoreOnNewPhone(await exportBytes(context));
    expect(await readState(restored)).toEqual(await readState(context));
  });
});

describe('attachments', () => {
  async function importAttachments(content: Uint8Array, ...overrides: object[]) {
    const attachments = overrides.map((override, index) => ({
      id: `attachment-${index}`,
      documentId: 'a',
      localUri: 'files/my scan',
      mime: 'application/pdf',
      page: index + 1,
      width: 1414,
      height: 2000,
      bytes: content.length,
      ...override,
    }));
    const context = await restoreRecords({}, { attachments }, { 'files/my scan': content });
    return (await readState(context)).attachments;
  }

  test.each(['files/my scan', 'my scan', 'attachments/my scan'])(
    'a photo at localUri %s imports without a checksum',
    async (localUri) => {
      const photo = { localUri, mime: 'image/jpeg' };
      expect(await importAttachments(createFakeImage().bytes, photo)).toMatchObject([
        { pageCount: 1, qrPayloads: null },
      ]);
    },
  );

  test("the renderer counts a PDF's pages", async () => {
    const { bytes } = createFakePdf([{}, {}, {}]);
    expect(await importAttachments(bytes, {})).toMatchObject([{ pageCount: 3 }]);
  });

  test('a locked PDF is kept', async () => {
    const { bytes } = createFakePdf([{}], { isLocked: true });
    expect(await importAttachments(bytes, {})).toMatchObject([{ pageCount: 0 }]);
  });

  test('a PDF with one record for each page is attached once', async () => {
    const { bytes } = createFakePdf([{}, {}]);
    expect(await importAttachments(bytes, {}, {})).toMatchObject([{ pageCount: 2 }]);
  });
});
