import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { startRuntime } from '../../../dev/testing/startRuntime';
import AppProviders from '../../AppProviders';
import ErrorBoundary from '../../components/ErrorBoundary';
import OverlayHost from '../../components/overlays/OverlayHost';
import { useConfirm } from '../../components/overlays/useConfirm';
import DistressLayer from './DistressLayer';

async function renderLayer(content = null) {
  const app = await startRuntime();
  app.setOnline(false);
  jest.useFakeTimers();
  render(
    <AppProviders runtime={app.runtime}>
      <DistressLayer>
        <ErrorBoundary>
          <OverlayHost>{content}</OverlayHost>
        </ErrorBoundary>
      </DistressLayer>
    </AppProviders>,
  );
  await advanceTime(0);
  return app;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function fireButtonEvent(name, ...args) {
  fireEvent(screen.getByRole('button', { name: 'Distress call' }), name, ...args);
}

async function holdButton() {
  fireButtonEvent('pressIn');
  await advanceTime(2000);
}

async function triggerDistress() {
  await holdButton();
  await advanceTime(5000);
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

function pressBack(addEventListener) {
  act(() => addEventListener.mock.lastCall[1]());
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('explains the hold after a release at 1.9 s, and starts no countdown', async () => {
  await renderLayer();

  fireButtonEvent('pressIn');
  await advanceTime(1900);
  fireButtonEvent('pressOut');
  await advanceTime(1000);

  expect(screen.getByText('Hold for 2 seconds to call for help')).toBeOnTheScreen();
});

it('continues the hold when the finger lifts for 200 ms', async () => {
  await renderLayer();

  fireButtonEvent('pressIn');
  await advanceTime(1000);
  fireButtonEvent('pressOut');
  await advanceTime(200);
  fireButtonEvent('pressIn');
  await advanceTime(800);

  expect(screen.getByText('Calling an ambulance')).toBeOnTheScreen();
});

it('dials the number chosen during the countdown', async () => {
  const { device } = await renderLayer();
  await holdButton();

  await pressControl('Police 100', 'radio');
  await advanceTime(5000);

  expect(device.links.dialedPhones).toEqual(['100']);
});

it('acceptance 2: Cancel makes no call', async () => {
  const { device } = await renderLayer();
  await holdButton();
  await advanceTime(500);

  await pressControl('Cancel');
  await advanceTime(10_000);

  expect(device.links.dialedPhones).toEqual([]);
});

it('ignores a touch on Cancel just as the hold ends', async () => {
  const { device } = await renderLayer();
  await holdButton();

  await pressControl('Cancel');
  await advanceTime(5000);

  expect(device.links.dialedPhones).toEqual(['101']);
});

it('acceptance 3: with location denied, dials without a prompt and offers Settings', async () => {
  const { device } = await renderLayer();
  device.location.setPermission('denied');

  await triggerDistress();
  await pressControl('Open Settings');

  expect(device.links).toMatchObject({ dialedPhones: ['101'], settingsOpenCount: 1 });
  expect(device.location.permissionRequestCount).toBe(0);
});

it("D3: a screen reader's action dials without a hold", async () => {
  const { device } = await renderLayer();

  fireButtonEvent('accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime(5000);

  expect(device.links.dialedPhones).toEqual(['101']);
});

it('D3: dials while a dialog is open', async () => {
  function OpenDialog() {
    const confirm = useConfirm();
    useEffect(() => void confirm({ title: 'Delete?', confirmLabel: 'Delete' }), [confirm]);
    return null;
  }
  const { device } = await renderLayer(<OpenDialog />);
  expect(screen.getByText('Delete?')).toBeOnTheScreen();

  await triggerDistress();

  expect(device.links.dialedPhones).toEqual(['101']);
});

it('dials after a screen has crashed', async () => {
  function CrashingScreen() {
    throw new Error('render failed');
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderLayer(<CrashingScreen />);

  await triggerDistress();

  expect(device.links.dialedPhones).toEqual(['101']);
});

it('says so when the device cannot dial', async () => {
  const { device } = await renderLayer();
  device.links.acceptsRequests = false;

  await triggerDistress();

  expect(screen.getByText('This device cannot make calls')).toBeOnTheScreen();
});

it("drafts a message to the ambulance service's text line", async () => {
  const { device } = await renderLayer();
  await triggerDistress();

  await pressControl(/ambulance text line/);

  expect(device.links.smsDrafts).toMatchObject([{ recipients: ['+972527000101'] }]);
});

it('cancels the countdown on Back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { device } = await renderLayer();
  await holdButton();

  pressBack(addEventListener);
  await advanceTime(5000);

  expect(device.links.dialedPhones).toEqual([]);
});

it('stays open on Back after dialling', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLayer();
  await triggerDistress();

  pressBack(addEventListener);

  expect(screen.getByRole('button', { name: 'Call 101 again' })).toBeOnTheScreen();
});
