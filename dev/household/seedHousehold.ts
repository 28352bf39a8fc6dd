import { sortBy } from 'es-toolkit/array/sortBy';
import { nanoid } from 'nanoid';

import type { ActionContext } from '../../src/actions/ActionContext';
import { decideContract, markDocumentDone } from '../../src/actions/documents/changeStatus';
import { refreshDocuments } from '../../src/actions/documents/refreshDocuments';
import { saveDocument } from '../../src/actions/documents/saveDocument';
import { createLocalUri } from '../../src/actions/files/fileLocations';
import { createTemporaryDirectory } from '../../src/actions/files/staging';
import { markRemindersSeen } from '../../src/actions/notifications/markRemindersSeen';
import { startApp } from '../../src/actions/startApp';
import { updateSettings } from '../../src/actions/updateSettings';
import type { LocatedFile } from '../../src/domain/attachments';
import { getPeriodId } from '../../src/domain/billSeries';
import { MANUAL_ORIGIN } from '../../src/domain/buildDocument';
import { createLocalDateTime, type IsoDate, toIsoDate } from '../../src/domain/dates';
import { createDefaultSettings } from '../../src/domain/settings';
import type { Services } from '../../src/services/Services';
import { type SamplePdf, writePdf } from '../samples/writePdf';
import { writeFile } from '../services/fileSystem';
import { listBills } from './bills';
import { listContracts } from './contracts';
import type { HouseholdEntry } from './HouseholdEntry';
import { listOtherDocuments } from './otherDocuments';
import { NOTES, TITLES } from './titles';
import { listWarranties } from './warranties';

const RENDERED_PAGE_SIZE = { width: 1414, height: 2000 };

interface HouseholdEvent {
  date: IsoDate;
  runAction: (context: ActionContext) => Promise<unknown>;
}

async function stagePdf(context: ActionContext, pdf: SamplePdf): Promise<LocatedFile> {
  const { bytes, pageCount, qrPayloads } = pdf;
  const mime = 'application/pdf';
  const uri = `${await createTemporaryDirectory(context)}/sample.pdf`;
  await writeFile(uri, bytes);
  const localUri = createLocalUri(mime);
  return { uri, localUri, mime, bytes: bytes.length, pageCount, qrPayloads, ...RENDERED_PAGE_SIZE };
}

async function saveEntry(context: ActionContext, id: string, entry: HouseholdEntry): Promise<void> {
  const { language, defaultOffsets } = createDefaultSettings(
    context.services.deviceInfo.getLocale(),
  );
  const pdf = entry.pages && (await writePdf(entry.pages));
  await saveDocument(context, {
    id,
    input: {
      title: TITLES[entry.titleKey][language],
      issuer: entry.issuer,
      docDate: null,
      notes: NOTES[entry.titleKey]?.[language] ?? null,
      reminderOffsets: defaultOffsets[entry.fields.type],
      ...entry.fields,
    },
    origin: pdf ? { ...MANUAL_ORIGIN, source: 'import' } : MANUAL_ORIGIN,
    files: pdf ? [await stagePdf(context, pdf)] : [],
    recognizedText: pdf ? { text: pdf.text, lang: 'de' } : null,
  });
}

function listEvents(entry: HouseholdEntry): HouseholdEvent[] {
  const id = nanoid();
  const doneEvents = (entry.doneDates ?? []).map((date, periodIndex): HouseholdEvent => ({
    date,
    runAction: (context) =>
      entry.fields.type === 'contract'
        ? decideContract(context, id, 'cancelled')
        : markDocumentDone(context, getPeriodId(id, periodIndex)),
  }));
  return [
    { date: entry.addedDate, runAction: (context) => saveEntry(context, id, entry) },
    ...doneEvents,
  ];
}

/** Replays a household's past year through the app's own actions, with the clock set back. */
export async function seedHousehold(services: Services): Promise<void> {
  const now = services.clock.getNow();
  const today = toIsoDate(now);
  const events = [listBills, listWarranties, listContracts, listOtherDocuments]
    .flatMap((listEntries) => listEntries(today))
    .flatMap(listEvents);

  let simulatedNow = now;
  const context = await startApp({ ...services, clock: { getNow: () => simulatedNow } });
  // No notification is scheduled for the past year.
  await updateSettings(context, { notificationsOn: false });
  for (const { date, runAction } of sortBy(events, ['date'])) {
    simulatedNow = createLocalDateTime(date, '00:00', now.zone);
    await runAction(context);
  }

  simulatedNow = now;
  await refreshDocuments(context);
  await services.notificationScheduler.requestPermission();
  await updateSettings(context, {
    notificationsOn: true,
    onboarded: true,
    hasSuggestedBackup: true,
  });
  await markRemindersSeen(context);
  await context.database.close();
}
