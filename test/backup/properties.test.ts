import * as fc from 'fast-check';

import { updateSettings } from '../../src/actions/updateSettings';
import { createTestContext } from '../testContext';
import { exportBytes, importBytes, restoreOnNewPhone } from './archives';
import { readState } from './state';
import { applyUserActions, creations, userActions } from './userActions';

const PARAMETERS = { seed: 20270109, numRuns: 15 };

type Actions = Parameters<typeof applyUserActions>[1];

async function createPhone(actions: Actions) {
  const context = await createTestContext();
  await updateSettings(context, { onboarded: true, notificationsOn: false });
  await applyUserActions(context, actions);
  return context;
}

/** Two phones start with the same documents. Returns one, and the archive of the other. */
async function createDivergedPhones(
  shared: Actions,
  localActions: Actions,
  remoteActions: Actions,
) {
  const local = await createPhone(shared);
  const remote = await restoreOnNewPhone(await exportBytes(local));
  await applyUserActions(local, localActions);
  await applyUserActions(remote, remoteActions);
  return { local, archive: await exportBytes(remote) };
}

test('export then import preserves every field and byte', () =>
  fc.assert(
    fc.asyncProperty(creations, userActions, async (initialActions, laterActions) => {
      const source = await createPhone([...initialActions, ...laterActions]);
      const now = source.services.clock.getNow().toISO()!;
      const restored = await restoreOnNewPhone(await exportBytes(source), { now });
      expect(await readState(restored)).toEqual(await readState(source));
    }),
    PARAMETERS,
  ));

test('merging twice equals merging once', () =>
  fc.assert(
    fc.asyncProperty(creations, userActions, userActions, async (...actions) => {
      const { local, archive } = await createDivergedPhones(...actions);
      await importBytes(local, archive, 'merge');
      const expectedState = await readState(local);
      await importBytes(local, archive, 'merge');
      expect(await readState(local)).toEqual(expectedState);
    }),
    PARAMETERS,
  ));

test('a merge neither removes nor reverts a document that the user saved', () =>
  fc.assert(
    fc.asyncProperty(creations, userActions, userActions, async (...actions) => {
      const { local, archive } = await createDivergedPhones(...actions);
      const savedDocuments = (await readState(local)).documents.filter(
        (document) => document.type !== 'bill' || !document.details.isGenerated,
      );
      await importBytes(local, archive, 'merge');
      const { documents } = await readState(local);
      const lostDocuments = savedDocuments.filter(
        (saved) =>
          !documents.some(({ id, updatedAt }) => id === saved.id && updatedAt >= saved.updatedAt),
      );
      expect(lostDocuments).toEqual([]);
    }),
    PARAMETERS,
  ));
