import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeMap } from '../../../dev/fakes/fakeViews';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import FormScreen from './FormScreen';
import LocationField, { locationSchema } from './LocationField';
import { useAppForm } from './useAppForm';

const CARMEL = { lat: 32.73, lng: 35.005 };
const NEARBY = { lat: 32.731, lng: 35.006 };

async function renderForm(options) {
  const onSubmit = jest.fn();
  function LocationForm() {
    const schema = z.object({ position: locationSchema });
    const form = useAppForm({ schema, defaultValues: { position: null }, onSubmit });
    return (
      <FormScreen title="Form" form={form}>
        <LocationField control={form.control} name="position" label="Where" locatesAutomatically />
      </FormScreen>
    );
  }
  const { device } = await renderScreen(LocationForm, options);
  return { onSubmit, emitFix: (fix) => act(() => device.location.emitFix(fix)) };
}

function movePickerMap(viewport) {
  fireEvent(screen.getByLabelText(/^Drag the map/), 'viewportChange', viewport);
}

it('keeps the first precise fix while the rider moves on', async () => {
  const { onSubmit, emitFix } = await renderForm();
  await emitFix(CARMEL);
  await emitFix({ lat: 32.74, lng: 35.005 });
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith({ position: CARMEL });
});

it.each([
  ['coarse', { ...CARMEL, accuracyM: 300 }],
  ['stale', { ...CARMEL, timestampMs: Date.now() - 60_000 }],
  ['spoofed', { lat: 33.817, lng: 35.49 }],
])('asks for a position after only a %s fix', async (_, fix) => {
  const { emitFix } = await renderForm();
  await emitFix(fix);
  await press('Save');
  expect(screen.getByText('Mark the location on the map')).toBeTruthy();
});

it('takes the dragged position when location is blocked', async () => {
  const device = createFakeDevice();
  device.location.setPermission('blocked');
  const { onSubmit } = await renderForm({ device });
  await press('Choose on the map');
  movePickerMap({ center: { lat: 31.123456, lng: 35 }, zoom: 15 });
  await press('Confirm location');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith({ position: { lat: 31.12346, lng: 35 } });
});

it('cannot confirm the centre of a map of the whole country', async () => {
  await renderForm();
  await press('Choose on the map');
  movePickerMap({ center: { lat: 31.4, lng: 35 }, zoom: 6 });
  expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
});

describe('the map in the form', () => {
  function reportViewport(viewport) {
    fireEvent(screen.getByTestId('map'), 'viewportChange', { zoom: 14, ...viewport });
  }

  async function renderDraggedPin() {
    const form = await renderForm();
    await form.emitFix(CARMEL);
    reportViewport({ center: NEARBY, isUserGesture: true });
    return form;
  }

  function getCameraCenter() {
    return screen.UNSAFE_getByType(FakeMap).props.camera.center;
  }

  it('takes the dragged position', async () => {
    const { onSubmit } = await renderDraggedPin();
    await press('Save');
    expect(onSubmit).toHaveBeenCalledWith({ position: NEARBY });
  });

  it('ignores the default camera of a map that has not shown the pin yet', async () => {
    const { onSubmit, emitFix } = await renderForm();
    await emitFix(CARMEL);
    reportViewport({ center: { lat: 0, lng: 0 }, isUserGesture: false });
    await press('Save');
    expect(onSubmit).toHaveBeenCalledWith({ position: CARMEL });
  });

  it('takes the centre after a double tap, which is not reported as a gesture', async () => {
    const { onSubmit, emitFix } = await renderForm();
    await emitFix(CARMEL);
    reportViewport({ center: CARMEL, isUserGesture: false });
    reportViewport({ center: NEARBY, isUserGesture: false });
    await press('Save');
    expect(onSubmit).toHaveBeenCalledWith({ position: NEARBY });
  });

  it('does not move the camera during a drag', async () => {
    await renderDraggedPin();
    expect(getCameraCenter()).toEqual(CARMEL);
  });

  it('marks where the drag started', async () => {
    await renderDraggedPin();
    expect(screen.UNSAFE_getByType(FakeMap).props.markers).toMatchObject([CARMEL]);
  });

  it('restores the position when the drag is undone', async () => {
    const { onSubmit } = await renderDraggedPin();
    await press('Undo the move');
    await press('Save');
    expect(onSubmit).toHaveBeenCalledWith({ position: CARMEL });
  });

  it('moves the camera to the position from the full-screen map', async () => {
    await renderDraggedPin();
    await press('Open the full-screen map');
    movePickerMap({ center: { lat: 31, lng: 35 }, zoom: 15 });
    await press('Confirm location');
    expect(getCameraCenter()).toEqual({ lat: 31, lng: 35 });
  });
});
