import { createContext, use, type Context } from 'react';

import type { ActionContext } from '../actions/ActionContext';
import { updateSettings } from '../actions/updateSettings';
import type { IsoDate } from '../domain/dates';
import type { Settings } from '../domain/settings';

export const ActionsContext = createContext<ActionContext | null>(null);
export const SettingsContext = createContext<Settings | null>(null);
export const TodayContext = createContext<IsoDate | null>(null);

export function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('context has no provider above this component');
  return value;
}

export function useActionContext(): ActionContext {
  return useProvidedValue(ActionsContext);
}

export function useSettings(): Settings {
  return useProvidedValue(SettingsContext);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const context = useActionContext();
  return (changes) => updateSettings(context, changes);
}

/** Changes at midnight and on return to the foreground. */
export function useToday(): IsoDate {
  return useProvidedValue(TodayContext);
}
