import { type ReactElement, useEffect, useState } from 'react';
import type { DeviceAction } from '../device/actionLog';
import { Section } from './Section';

const MAX_ACTION_COUNT = 4;

const TITLES: Record<DeviceAction['type'], string> = {
  composeSms: 'SMS',
  copyText: 'Copied text',
  openFile: 'Opened file',
  openSettings: 'Opened system settings',
  openUrl: 'Opened link',
  shareFile: 'Shared file',
  shareText: 'Shared text',
};

function ActionDetails({ action }: { action: DeviceAction }): ReactElement {
  return (
    <>
      {'phoneNumbers' in action && (
        <p className="hint">{action.phoneNumbers.join(', ')}</p>
      )}
      {'text' in action && <p className="hint">{action.text}</p>}
      {'url' in action && (
        <a href={action.url} target="_blank" rel="noreferrer">
          {action.url}
        </a>
      )}
      {'uri' in action && (
        <a href={action.uri} download={action.name}>
          {action.name}
        </a>
      )}
    </>
  );
}

export function ActionLogSection(): ReactElement {
  const [actions, setActions] = useState<DeviceAction[]>([]);
  useEffect(() => {
    function addAction({ detail }: CustomEvent<DeviceAction>): void {
      setActions(previous => [detail, ...previous].slice(0, MAX_ACTION_COUNT));
    }
    window.addEventListener('deviceaction', addAction);
    return () => window.removeEventListener('deviceaction', addAction);
  }, []);
  return (
    <Section title="Sent to other apps">
      {actions.length === 0 && (
        <p className="hint">Shared text, files, links and SMS appear here.</p>
      )}
      {actions.map((action, index) => (
        <div key={index}>
          <p className="label">{TITLES[action.type]}</p>
          <ActionDetails action={action} />
        </div>
      ))}
    </Section>
  );
}
