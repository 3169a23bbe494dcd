import { clear } from 'idb-keyval';
import { useEffect, useState, type ReactNode } from 'react';

import { SCENARIO_NAMES } from '../scenarios';
import type { StandIns } from '../standIns/createStandIns';

function setQueryParameter(name: string, value: string): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set(name, value);
  location.search = parameters.toString();
}

/** Controls beside the phone frame that play the part of the operating system. */
export function PreviewPanel({ standIns }: { standIns: StandIns }): ReactNode {
  const { calendarStore, lifecycle, links } = standIns;
  const parameters = new URLSearchParams(location.search);
  const [lastOpened, setLastOpened] = useState('Nothing yet');

  useEffect(() => links.activity.subscribe(setLastOpened), [links]);

  function setCalendarAccess(isGranted: boolean): void {
    Object.assign(calendarStore.state, { permission: isGranted ? 'granted' : 'denied' });
    lifecycle.foreground.emit(true);
  }

  function setCompanionInstalled(isInstalled: boolean): void {
    Object.assign(links, { installedSchemes: isInstalled ? ['https', 'toggl'] : ['https'] });
  }

  return (
    <aside className="preview-panel">
      <strong>Hourworth preview</strong>
      <label>
        Scenario
        <select
          value={parameters.get('scenario') ?? 'demo'}
          onChange={(event) => setQueryParameter('scenario', event.target.value)}
        >
          {SCENARIO_NAMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Text size
        <select
          value={parameters.get('fontScale') ?? '1'}
          onChange={(event) => setQueryParameter('fontScale', event.target.value)}
        >
          {['1', '1.3', '2'].map((scale) => (
            <option key={scale}>{scale}</option>
          ))}
        </select>
      </label>
      <label>
        Fixed clock
        <input
          type="datetime-local"
          defaultValue={parameters.get('now')?.slice(0, 16)}
          onBlur={({ target }) =>
            target.value !== target.defaultValue && setQueryParameter('now', target.value)
          }
          onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
        />
      </label>
      <button onClick={() => setCalendarAccess(true)}>Grant calendar access</button>
      <button onClick={() => setCalendarAccess(false)}>Revoke calendar access</button>
      <button onClick={() => setCompanionInstalled(true)}>Install the companion</button>
      <button onClick={() => setCompanionInstalled(false)}>Remove the companion</button>
      <button onClick={() => void clear().then(() => location.reload())}>Reset all data</button>
      <small>Last opened: {lastOpened}</small>
    </aside>
  );
}
