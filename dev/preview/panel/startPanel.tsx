import './panel.css';

import { useEffect, useReducer, useRef } from 'react';
import { createRoot } from 'react-dom/client';

import ControlPanel from './ControlPanel';

const POLL_INTERVAL_MS = 500;

function PhoneWithPanel() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The fakes are plain objects that a reload replaces, so the panel reads them on a timer.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const phoneWindow = frameRef.current?.contentWindow;
  return (
    <>
      <iframe ref={frameRef} title="Phone" src={location.href} />
      {phoneWindow?.preview && (
        <ControlPanel
          device={phoneWindow.preview.device}
          onChange={refresh}
          onRestart={() => phoneWindow.location.reload()}
        />
      )}
    </>
  );
}

export function startPanel(root: HTMLElement): void {
  createRoot(root).render(<PhoneWithPanel />);
}
