import type { ReactElement } from 'react';

import { addDays } from '../../src/domain/dates';
import { getScenario, type Scenario, updateScenario } from '../scenario';
import { getToday } from '../services/clock';

const LOCALE_LABELS = {
  'en-CH': 'English',
  'de-CH': 'Deutsch',
  'fr-CH': 'Français',
  'it-CH': 'Italiano',
};

const CONDITIONS = [
  { label: 'Camera denied', name: 'camera', value: 'denied' },
  { label: 'Notifications denied', name: 'notifications', value: 'denied' },
  { label: 'Startup fails', name: 'failure', value: 'startup' },
  { label: 'Face ID fails', name: 'authentication', value: 'failure' },
  { label: 'No passcode', name: 'authentication', value: 'unavailable' },
] as const;

interface ScenarioButtonProps {
  label: string;
  changes: Partial<Scenario>;
  isCurrent?: boolean;
}

function ScenarioButton({ label, changes, isCurrent }: ScenarioButtonProps): ReactElement {
  function restartApp(): void {
    updateScenario(changes);
    parent.location.reload();
  }
  return (
    <button aria-current={isCurrent} onClick={restartApp}>
      {label}
    </button>
  );
}

export function ScenarioSection(): ReactElement {
  const scenario = getScenario();
  const today = getToday();
  return (
    <>
      <section>
        <h2>Start again</h2>
        <p>Each of these replaces the data in this browser.</p>
        <div className="row">
          <ScenarioButton label="Sample household" changes={{ data: 'samples' }} />
          <ScenarioButton label="Fresh install" changes={{ data: 'empty' }} />
        </div>
        <div className="row">
          {Object.entries(LOCALE_LABELS).map(([locale, label]) => (
            <ScenarioButton
              key={locale}
              label={label}
              changes={{ locale, data: 'samples' }}
              isCurrent={locale === scenario.locale}
            />
          ))}
        </div>
      </section>
      <section>
        <h2>Phone</h2>
        <div className="row">
          <strong>{today}</strong>
          <ScenarioButton label="+1 day" changes={{ today: addDays(today, 1) }} />
          <ScenarioButton label="+30 days" changes={{ today: addDays(today, 30) }} />
          <ScenarioButton
            label="Today"
            changes={{ today: undefined }}
            isCurrent={!scenario.today}
          />
        </div>
        <div className="row">
          {CONDITIONS.map(({ label, name, value }) => (
            <ScenarioButton
              key={label}
              label={label}
              changes={{ [name]: scenario[name] === value ? undefined : value }}
              isCurrent={scenario[name] === value}
            />
          ))}
        </div>
      </section>
    </>
  );
}
