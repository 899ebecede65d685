import type { DeviceSettings } from './deviceSettings';

import { useSyncExternalStore } from 'react';

import accounts from '../accounts.json';
import { lastDeviceEvent, SCREEN_SIZES, updateDeviceSettings } from './deviceSettings';

const SWITCHES = [
  { key: 'isNetworkOn', label: 'Network' },
  { key: 'isNetworkEventDelivered', label: 'Deliver network events' },
  { key: 'isCameraAllowed', label: 'Camera permission' },
  { key: 'isStorageLow', label: 'Low storage (120 MB free)' },
  { key: 'isTextLarge', label: '200% text' },
] as const;

export function DevPanel({ settings }: { settings: DeviceSettings }) {
  const event = useSyncExternalStore(lastDeviceEvent.subscribe, lastDeviceEvent.getValue);

  return (
    <aside aria-label="Dev panel" className="panel">
      <h2>Device</h2>
      {SWITCHES.map(({ key, label }) => (
        <label key={key}>
          <input
            checked={settings[key]}
            onChange={({ target }) => updateDeviceSettings({ [key]: target.checked })}
            type="checkbox"
          />
          {label}
        </label>
      ))}
      <select
        aria-label="Screen size"
        onChange={({ target }) =>
          updateDeviceSettings({ screenSize: target.value as DeviceSettings['screenSize'] })
        }
        value={settings.screenSize}
      >
        {Object.entries(SCREEN_SIZES).map(([key, { label }]) => (
          <option key={key} value={key}>
            {label}
          </option>
        ))}
      </select>
      <p>Reload the page to kill and restart the app.</p>
      <output>{event}</output>
      <h2>Instructor logins</h2>
      {accounts
        .filter(({ role }) => role === 'instructor')
        .map(({ email, password, companyName }) => (
          <p key={email}>
            {companyName}
            <code>{email}</code>
            <code>{password}</code>
          </p>
        ))}
    </aside>
  );
}
