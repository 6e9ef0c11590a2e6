import { type ReactElement, useState } from 'react';
import type { PermissionName } from '../../src/device/permissions';
import { getSetting, setSetting } from '../settings';
import { SCREEN_SIZES, type ScreenSize } from './PhoneFrame';
import { Section } from './Section';
import { Toggle } from './Toggle';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'microphone', 'contacts'];

export interface PhoneSectionProps {
  screenSize: ScreenSize;
  onScreenSizeChange(size: ScreenSize): void;
  onRestart(): void;
}

export function PhoneSection({
  screenSize,
  onScreenSizeChange,
  onRestart,
}: PhoneSectionProps): ReactElement {
  const [isOffline, setIsOffline] = useState(getSetting('airplaneMode'));
  const [isPoor, setIsPoor] = useState(getSetting('poorConnection'));
  const [deniedNames, setDeniedNames] = useState(
    getSetting('deniedPermissions'),
  );

  function setAirplaneMode(isOn: boolean): void {
    setIsOffline(isOn);
    setSetting('airplaneMode', isOn);
  }

  function setPoorConnection(isOn: boolean): void {
    setIsPoor(isOn);
    setSetting('poorConnection', isOn);
  }

  function setDenied(name: PermissionName, isDenied: boolean): void {
    const names = isDenied
      ? [...deniedNames, name]
      : deniedNames.filter(deniedName => deniedName !== name);
    setDeniedNames(names);
    setSetting('deniedPermissions', names);
  }

  return (
    <Section title="Phone">
      <Toggle
        label="Airplane mode"
        isOn={isOffline}
        onChange={setAirplaneMode}
      />
      <Toggle
        label="Poor call connection"
        isOn={isPoor}
        onChange={setPoorConnection}
      />
      {PERMISSION_NAMES.map(name => (
        <Toggle
          key={name}
          label={`Deny ${name}`}
          isOn={deniedNames.includes(name)}
          onChange={isOn => setDenied(name, isOn)}
        />
      ))}
      <div className="row">
        <div className="segments grow" role="group" aria-label="Screen width">
          {SCREEN_SIZES.map(size => (
            <button
              key={size.width}
              aria-pressed={size === screenSize}
              onClick={() => onScreenSizeChange(size)}
            >
              {size.width}
            </button>
          ))}
        </div>
        <button onClick={onRestart}>Restart app</button>
      </div>
    </Section>
  );
}
