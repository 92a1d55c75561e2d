import './phone.css';
import './services/network';

import { useSyncExternalStore, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';

import App from '../../App';
import { createRuntime } from '../../src/runtime';
import type { FakeSystemService } from '../fakes/FakeSystemService';
import { apiUrl } from './apiUrl';
import { createPreviewDevice } from './createPreviewDevice';
import { createPreviewHandle } from './previewHandle';

function DirectionRoot({ system, children }: { system: FakeSystemService; children: ReactNode }) {
  const dir = useSyncExternalStore(
    (onChange) => system.layoutDirectionChanges.subscribe(onChange),
    () => system.layoutDirection,
  );
  // react-native-web resolves start and end from `dir`, which React Native's types do not declare.
  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export async function startPhone(root: HTMLElement): Promise<void> {
  const [device] = await Promise.all([
    createPreviewDevice(),
    ...[...document.fonts].map((font) => font.load()),
  ]);

  // Modals mount outside the root, and inherit the document's direction.
  document.dir = device.system.layoutDirection;
  device.system.layoutDirectionChanges.subscribe((direction) => (document.dir = direction));

  const runtime = createRuntime({ device, apiUrl });
  window.preview = createPreviewHandle(device, runtime);
  createRoot(root).render(
    <DirectionRoot system={device.system}>
      <App runtime={runtime} />
    </DirectionRoot>,
  );
}
