import { useState } from 'react';

import type { FakeDevice } from '../../fakes/createFakeDevice';
import LatestCode from './LatestCode';
import { useSimulatedRide } from './useSimulatedRide';

interface ControlPanelProps {
  device: FakeDevice;
  onChange: () => void;
  onRestart: () => void;
}

function describeCalls({ links, pushScheduler, calendar, share }: FakeDevice): string[] {
  return [
    ...links.dialedPhones.map((phone) => `Dialer: ${phone}`),
    ...links.smsDrafts.map(({ recipients, body }) => `SMS to ${recipients.join(', ')}: ${body}`),
    ...links.mapsDestinations.map(({ lat, lng }) => `Maps app: ${lat}, ${lng}`),
    ...links.openedUrls.map((url) => `Browser: ${url}`),
    ...pushScheduler.scheduled.map(
      ({ date, title }) => `Reminder at ${date.toLocaleString()}: ${title}`,
    ),
    ...pushScheduler.shown.map(({ title }) => `Notification: ${title}`),
    ...calendar.entries.map(({ title }) => `Calendar: ${title}`),
    ...share.sharedTexts.map((text) => `Share: ${text}`),
    ...share.sharedFiles.map(({ path }) => `Share: ${path}`),
  ];
}

export default function ControlPanel({ device, onChange, onRestart }: ControlPanelProps) {
  const { location, network, system } = device;
  const [isRiding, setIsRiding] = useState(false);
  useSimulatedRide(location, isRiding);

  const renderToggle = (label: string, isOn: boolean, onToggle: (isOn: boolean) => void) => (
    <label>
      <input
        type="checkbox"
        checked={isOn}
        onChange={({ target }) => {
          onToggle(target.checked);
          onChange();
        }}
      />{' '}
      {label}
    </label>
  );

  const calls = describeCalls(device);
  return (
    <aside>
      <h1>Dahara preview</h1>

      <h2>Phone</h2>
      {renderToggle('Simulate a ride', isRiding, setIsRiding)}
      {renderToggle('Deny location', location.permission !== 'granted', (isDenied) =>
        location.setPermission(isDenied ? 'denied' : 'granted'),
      )}
      {renderToggle('Go offline', !network.isOnline, (isOffline) => network.setOnline(!isOffline))}
      <button onClick={() => system.leaveAndReturn()}>Return from the dialer</button>
      <button onClick={onRestart}>Kill and relaunch the app</button>

      <h2>Latest sign-in code</h2>
      <LatestCode />

      <h2>Dialer, SMS and reminder calls</h2>
      {calls.length === 0 && <p>None yet.</p>}
      <ul>
        {calls.map((call, index) => (
          <li key={index}>{call}</li>
        ))}
      </ul>
    </aside>
  );
}
