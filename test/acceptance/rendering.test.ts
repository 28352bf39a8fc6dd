import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import { storeDocuments } from '../../src/actions/documents/storeDocuments';
import { updateSettings } from '../../src/actions/updateSettings';
import { createBillInput } from '../factories';
import { createTestContext, loadDocument, saveInput } from '../testContext';
import {
  BILL_PDF,
  focusField,
  importFile,
  launchApp,
  listRows,
  openTab,
  pressButton,
  renderApp,
  scrollList,
  searchDocuments,
  typeText,
} from './support';

const DOCUMENT_COUNT = 10_000;
const MOUNTED_ROW_LIMIT = 60;
/** FlashList's Jest setup gives every row this height. */
const ROW_HEIGHT = 100;

describe('with 10,000 documents', () => {
  let services;

  // The tests only read, so they share one database.
  beforeAll(async () => {
    const context = await createTestContext();
    await updateSettings(context, { onboarded: true, followUpsOn: false });
    // An overdue bill is in Upcoming, in History and in its folder.
    const input = createBillInput({ dueDate: '2026-06-30', reminderOffsets: [] });
    const bill = await loadDocument(context, await saveInput(context, input));
    const copies = range(1, DOCUMENT_COUNT).map((index) => ({
      ...bill,
      id: `bill-${index}`,
      title: `Electricity ${index}`,
    }));
    await context.database.runTransaction((session) =>
      storeDocuments(session, copies, '2027-01-09'),
    );
    await context.database.close();
    services = context.services;
  });

  async function openBillFolder() {
    await openTab('Folders');
    await pressButton(/^Bills, .*, 10.?000 documents/);
  }

  test.each([
    ['Upcoming', () => openTab('Upcoming')],
    ['History', () => openTab('History')],
    ['a folder', openBillFolder],
    ['Search', () => searchDocuments('electricity')],
  ])('%s mounts fewer than 60 rows', async (_list, openList) => {
    await renderApp(services);

    await openList();

    expect(listRows().length).toBeGreaterThan(0);
    expect(listRows().length).toBeLessThan(MOUNTED_ROW_LIMIT);
  });

  test('scrolling through 200 rows loads new ones, and still mounts fewer than 60', async () => {
    await renderApp(services);
    const shownRows = new Set(listRows());

    for (const rowIndex of range(25, 201, 25)) {
      await scrollList(rowIndex * ROW_HEIGHT);

      const rows = listRows();
      expect(rows.some((row) => !shownRows.has(row))).toBe(true);
      expect(rows.length).toBeLessThan(MOUNTED_ROW_LIMIT);
      rows.forEach((row) => shownRows.add(row));
    }
  });
});

describe('typing in Review', () => {
  /** An element gets a new props object each time its component renders. */
  function collectPropsByLabel() {
    const elements = screen.getAllByLabelText(/./);
    return new Map(elements.map(({ props }) => [props.accessibilityLabel, props]));
  }

  test.each(['Title', 'Amount', 'IBAN'])('renders %s and no other field', async (label) => {
    await importFile(await launchApp(), BILL_PDF);
    await focusField(label);
    const previousProps = collectPropsByLabel();

    await typeText(label, '1');
    await typeText(label, '12');

    const renderedLabels = [...collectPropsByLabel()]
      .filter(([otherLabel, props]) => props !== previousProps.get(otherLabel))
      .map(([otherLabel]) => otherLabel);
    expect(renderedLabels).toEqual([label]);
  });
});
