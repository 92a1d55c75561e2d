import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { flushPromises } from '../../../dev/testing/startRuntime';
import FormScreen from './FormScreen';
import LocationField, { locationSchema } from './LocationField';
import { useAppForm } from './useAppForm';

const CARMEL = { lat: 32.73, lng: 35.005 };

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

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(flushPromises);
}

function movePickerMap(viewport) {
  fireEvent(screen.getByLabelText(/^Drag the map/), 'viewportChange', viewport);
}

it('keeps the first precise fix while the rider moves on', async () => {
  const { onSubmit, emitFix } = await renderForm();
  await emitFix(CARMEL);
  await emitFix({ lat: 32.74, lng: 35.005 });
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ position: CARMEL });
});

it.each([
  ['coarse', { ...CARMEL, accuracyM: 300 }],
  ['stale', { ...CARMEL, timestampMs: Date.now() - 60_000 }],
  ['spoofed', { lat: 33.817, lng: 35.49 }],
])('asks for a position after only a %s fix', async (_, fix) => {
  const { emitFix } = await renderForm();
  await emitFix(fix);
  await pressButton('Save');
  expect(screen.getByText('Mark the location on the map')).toBeTruthy();
});

it('takes the dragged position when location is blocked', async () => {
  const device = createFakeDevice();
  device.location.setPermission('blocked');
  const { onSubmit } = await renderForm({ device });
  await pressButton('Choose on the map');
  movePickerMap({ center: { lat: 31.123456, lng: 35 }, zoom: 15 });
  await pressButton('Confirm location');
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ position: { lat: 31.12346, lng: 35 } });
});

it('cannot confirm the centre of a map of the whole country', async () => {
  await renderForm();
  await pressButton('Choose on the map');
  movePickerMap({ center: { lat: 31.4, lng: 35 }, zoom: 6 });
  expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
});
