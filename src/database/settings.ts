import type { Settings } from '../domain/settings';
import type { Session } from './openDatabase';
import { settings } from './schema/settings';

const ROW_ID = 1;

export async function insertSettingsIfAbsent(session: Session, defaults: Settings): Promise<void> {
  await session
    .insert(settings)
    .values({ id: ROW_ID, ...defaults })
    .onConflictDoNothing();
}

export async function getSettings(session: Session): Promise<Settings> {
  const [row] = await session.select().from(settings);
  if (!row) throw new Error('The settings table has no row');
  const { id, ...values } = row;
  return values;
}

export async function writeSettings(session: Session, changes: Partial<Settings>): Promise<void> {
  await session.update(settings).set(changes);
}
