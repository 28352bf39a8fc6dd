import { getSettings } from '../database/settings';
import type { Settings } from '../domain/settings';
import type { ActionContext } from './ActionContext';

export function loadSettings({ database }: ActionContext): Promise<Settings> {
  return database.runQuery(getSettings);
}
