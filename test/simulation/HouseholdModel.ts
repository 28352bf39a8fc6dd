import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { BillInput, ContractInput, DocumentInput } from '../../src/domain/documentInput';
import type { Settings } from '../../src/domain/settings';
import { shiftDays, shiftMonths } from './calendar';
import {
  listContractPeriods,
  listExpectedReminders,
  NO_END,
  type ExpectedReminder,
  type ModelDocument,
} from './expectedReminders';

/** The model creates all periods of a recurring bill at once, for longer than the longest run. */
const SERIES_PERIOD_COUNT = 120;

function hasSameTerms(first: DocumentInput, second: DocumentInput) {
  return isEqual(omit(first, ['reminderOffsets']), omit(second, ['reminderOffsets']));
}

/** What the user has entered. It never reads the app's database. */
export class HouseholdModel {
  settings = {
    notificationsOn: true,
    followUpsOn: true,
    appLockOn: false,
    notifyTime: '09:00',
    defaultOffsets: { bill: [7, 1], warranty: [30], contract: [60, 14], other: [90, 30] },
  };
  private readonly documents = new Map<string, ModelDocument>();
  private readonly seriesById = new Map<string, { startDate: string; endDate: string | null }>();
  private readonly snoozes: ExpectedReminder[] = [];
  private readonly listDocumentReminders = memoize(listExpectedReminders);

  getDocument(id: string) {
    const document = this.documents.get(id);
    if (!document || !this.hasDocument(document)) throw new Error(`Unexpected document: ${id}`);
    return document;
  }

  /** The values with which the edit form opens. */
  getInput(id: string): DocumentInput {
    const { input, period } = this.getDocument(id);
    if (input.type !== 'bill' || !period) return input;
    return { ...input, recurrenceEndDate: this.seriesById.get(period.seriesId)!.endDate };
  }

  setDocument(document: ModelDocument) {
    this.documents.set(document.id, document);
  }

  addDocument(id: string, input: DocumentInput, today: string) {
    const document = {
      id,
      ...this.describeInput(input),
      trackedSince: today,
      isClosed: false,
      isGenerated: false,
    };
    if (input.type !== 'bill' || input.intervalMonths === null) return this.setDocument(document);

    this.seriesById.set(id, { startDate: today, endDate: input.recurrenceEndDate });
    for (const index of range(SERIES_PERIOD_COUNT)) {
      this.setDocument({
        ...document,
        id: index === 0 ? id : `${id}_${index}`,
        input: { ...input, dueDate: shiftMonths(input.dueDate, index * input.intervalMonths) },
        period: { seriesId: id, index },
        isGenerated: index > 0,
      });
    }
  }

  editDocument(id: string, input: DocumentInput, today: string) {
    const previous = this.getDocument(id);
    const tracking = hasSameTerms(previous.input, input)
      ? {}
      : { trackedSince: today, keptDeadline: undefined };
    this.setDocument({
      ...previous,
      ...this.describeInput(input),
      ...tracking,
      isGenerated: false,
    });
    if (input.type !== 'bill' || !input.appliesToLaterPeriods) return;

    const movesDueDates = input.dueDate !== (previous.input as BillInput).dueDate;
    const lastUnchanged = this.findLastAutomaticPayment(previous, today) ?? previous;
    for (const later of this.listLaterGeneratedPeriods(lastUnchanged)) {
      const monthCount = (later.period!.index - previous.period!.index) * input.intervalMonths!;
      const dueDate = movesDueDates
        ? shiftMonths(input.dueDate, monthCount)
        : (later.input as BillInput).dueDate;
      this.setDocument({ ...later, ...this.describeInput({ ...input, dueDate }) });
    }
  }

  closeDocument(id: string) {
    this.setDocument({ ...this.getDocument(id), isClosed: true, isGenerated: false });
  }

  keepContract(id: string, today: string) {
    const document = this.getDocument(id);
    const period = listContractPeriods(document.input as ContractInput).find(
      ({ deadline }) => deadline > today && deadline > (document.keptDeadline ?? ''),
    );
    this.setDocument({ ...document, keptDeadline: period?.deadline });
  }

  restoreDocument(id: string, today: string) {
    const document = this.getDocument(id);
    const input = { ...document.input };
    if (input.type === 'bill' && input.dueDate <= today) input.isPaidAutomatically = false;
    this.setDocument({
      ...document,
      input,
      isClosed: false,
      isGenerated: false,
      trackedSince: today,
    });
  }

  deleteDocument(id: string) {
    this.documents.delete(id);
  }

  /** `id` is a generated period. A series that ends earlier keeps its end. */
  endSeriesBefore(id: string, today: string) {
    const document = this.getDocument(id);
    const dayBefore = shiftDays((document.input as BillInput).dueDate, -1);
    const endDate = dayBefore > today ? dayBefore : today;
    const series = this.seriesById.get(document.period!.seriesId)!;
    if (endDate < (series.endDate ?? NO_END)) series.endDate = endDate;
  }

  snoozeDocument(documentId: string, today: string) {
    if (!this.canRemind(documentId)) return;
    this.snoozes.push({ documentId, date: shiftDays(today, 1), obsoleteFrom: NO_END });
  }

  updateSettings(changes: Partial<Settings>) {
    this.settings = { ...this.settings, ...changes };
    for (const document of this.documents.values()) {
      const reminderOffsets = changes.defaultOffsets?.[document.input.type];
      if (!reminderOffsets || !document.usesDefaultOffsets) continue;
      this.setDocument({ ...document, input: { ...document.input, reminderOffsets } });
    }
  }

  /** False for a document that is done, archived or deleted. */
  canRemind(id: string) {
    const document = this.documents.get(id);
    return document !== undefined && !document.isClosed && this.hasDocument(document);
  }

  listReminders(firstDate: string, lastDate: string) {
    if (!this.settings.notificationsOn) return [];
    return [...this.documents.values()]
      .filter(({ id }) => this.canRemind(id))
      .flatMap((document) => this.listEnabledReminders(document))
      .concat(this.snoozes.filter(({ documentId }) => this.canRemind(documentId)))
      .filter(({ date }) => date >= firstDate && date <= lastDate);
  }

  private listEnabledReminders(document: ModelDocument) {
    const { input } = document;
    const reminders = this.listDocumentReminders(document);
    if (input.type !== 'bill' || this.settings.followUpsOn) return reminders;
    return reminders.filter(({ date }) => date <= input.dueDate);
  }

  private describeInput(input: DocumentInput) {
    return {
      input,
      usesDefaultOffsets: isEqual(input.reminderOffsets, this.settings.defaultOffsets[input.type]),
    };
  }

  private hasDocument({ input, period, isGenerated }: ModelDocument) {
    if (input.type !== 'bill' || !isGenerated) return true;
    const { startDate, endDate } = this.seriesById.get(period!.seriesId)!;
    return input.dueDate >= startDate && input.dueDate <= (endDate ?? NO_END);
  }

  /** A change to the series leaves the periods up to this one as they are. */
  private findLastAutomaticPayment(first: ModelDocument, today: string) {
    return this.listLaterGeneratedPeriods(first).findLast((document) => {
      const { isPaidAutomatically, dueDate } = document.input as BillInput;
      return isPaidAutomatically && dueDate <= today && this.hasDocument(document);
    });
  }

  private listLaterGeneratedPeriods({ period: first }: ModelDocument) {
    return [...this.documents.values()].filter(
      ({ period, isGenerated }) =>
        isGenerated && period!.seriesId === first?.seriesId && period!.index > first.index,
    );
  }
}
