// Each action is applied to the app and to the model. The database only supplies the ids that the
// user could tap.
import { eq, type SQL } from 'drizzle-orm';

import {
  archiveDocument,
  decideContract,
  markDocumentDone,
  restoreDocument,
  undoStatusChange,
} from '../../src/actions/documents/changeStatus';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { handleNotificationResponse } from '../../src/actions/notifications/handleNotificationResponse';
import { updateSettings } from '../../src/actions/updateSettings';
import { documents } from '../../src/database/schema/documents';
import type { Settings } from '../../src/domain/settings';
import { saveInput } from '../testContext';
import { generateEdit, generateInput, generateSettingsChange } from './randomInputs';
import type { Simulation } from './Simulation';

type DocumentAction = (simulation: Simulation, id: string) => Promise<unknown>;

const IS_OPEN = eq(documents.isOpen, true);
const IS_CLOSED = eq(documents.isOpen, false);

async function listIds({ context }: Simulation, condition?: SQL) {
  const rows = await context.database.runQuery((session) =>
    session.select({ id: documents.id }).from(documents).where(condition).orderBy(documents.id),
  );
  return rows.map(({ id }) => id);
}

export async function addDocument(simulation: Simulation) {
  const id = `document${simulation.countEvent('Documents added')}`;
  const input = generateInput(simulation.random, simulation.system.today);
  simulation.model.addDocument(id, input, simulation.system.today);
  await saveInput(simulation.context, input, { id });
}

async function editDocument({ random, system, model, context }: Simulation, id: string) {
  const input = generateEdit(random, model.getInput(id), system.today);
  const isAfterSeriesEnd =
    input.type === 'bill' &&
    input.recurrenceEndDate !== null &&
    input.recurrenceEndDate < input.dueDate;
  if (isAfterSeriesEnd) return;
  model.editDocument(id, input, system.today);
  await saveInput(context, input, { id });
}

function markDone({ random, system, model, context }: Simulation, id: string) {
  const input = model.getInput(id);
  if (input.type !== 'contract') {
    model.closeDocument(id);
    return markDocumentDone(context, id);
  }
  const decision = random.pickItem(['cancelled', 'kept', 'kept', 'keptWithoutReminders'] as const);
  if (decision === 'kept' && input.renewalMonths > 0) model.keepContract(id, system.today);
  else model.closeDocument(id);
  return decideContract(context, id, decision);
}

async function markDoneAndUndo(simulation: Simulation, id: string) {
  const previous = simulation.model.getDocument(id);
  const change = await markDone(simulation, id);
  simulation.checker.updateExpectations();
  simulation.model.setDocument(previous);
  await undoStatusChange(simulation.context, change!);
}

function moveToArchive({ model, context }: Simulation, id: string) {
  model.closeDocument(id);
  return archiveDocument(context, id);
}

function restoreFromHistory({ system, model, context }: Simulation, id: string) {
  model.restoreDocument(id, system.today);
  return restoreDocument(context, id);
}

function removeDocument({ random, system, model, context }: Simulation, id: string) {
  const endsSeries = model.getDocument(id).isGenerated && random.getBoolean(0.5);
  if (endsSeries) model.endSeriesBefore(id, system.today);
  model.deleteDocument(id);
  return deleteDocument(context, id, { endsSeries });
}

export function changeSettings(simulation: Simulation, changes: Partial<Settings>) {
  simulation.countEvent('Settings changes');
  simulation.model.updateSettings(changes);
  return updateSettings(simulation.context, changes);
}

const DOCUMENT_ACTIONS: [name: string, action: DocumentAction, condition?: SQL][] = [
  ['Edits', editDocument, IS_OPEN],
  ['Edits', editDocument, IS_OPEN],
  ['Edits', editDocument, IS_OPEN],
  ['Status changes', markDone, IS_OPEN],
  ['Status changes', markDoneAndUndo, IS_OPEN],
  ['Status changes', moveToArchive],
  ['Status changes', restoreFromHistory, IS_CLOSED],
  ['Deletes', removeDocument],
];

export async function performRandomAction(simulation: Simulation) {
  const { random, model } = simulation;
  if (random.getBoolean(0.25)) {
    return changeSettings(
      simulation,
      generateSettingsChange(random, model.settings.defaultOffsets),
    );
  }
  const [name, action, condition] = random.pickItem(DOCUMENT_ACTIONS);
  const ids = await listIds(simulation, condition);
  if (ids.length === 0) return;
  simulation.countEvent(name);
  await action(simulation, random.pickItem(ids));
}

export async function payDueBill(simulation: Simulation) {
  const { today } = simulation.system;
  const dueIds = (await listIds(simulation, IS_OPEN)).filter((id) => {
    const input = simulation.model.getInput(id);
    return input.type === 'bill' && input.dueDate <= today;
  });
  if (dueIds.length === 0) return;
  simulation.countEvent('Status changes');
  await markDone(simulation, simulation.random.pickItem(dueIds));
}

export async function respondToNotification(simulation: Simulation) {
  const { random, system, model, context, visibleRequest } = simulation;
  if (!visibleRequest) return;
  simulation.visibleRequest = null;
  const { documentIds, category } = visibleRequest;
  const action = category === 'bill' && random.getBoolean(0.5) ? 'markPaid' : 'snooze';
  simulation.countEvent(action === 'snooze' ? 'Snoozes' : 'Status changes');
  for (const id of documentIds) {
    if (action === 'snooze') model.snoozeDocument(id, system.today);
    else if (model.canRemind(id)) model.closeDocument(id);
  }
  await handleNotificationResponse(context, { action, documentIds });
}
