import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { createPhoto, createVideo } from '../../../dev/fakes/FakeMediaService';
import { renderScreen } from '../../../dev/testing/renderScreen';
import FormScreen from './FormScreen';
import MediaField from './MediaField';
import TextField from './TextField';
import { useAppForm } from './useAppForm';
import { phoneSchema } from './validation';

const schema = z.object({ phone: phoneSchema, urls: z.array(z.string()) });

function createForm({ onSubmit = async () => {}, draftKey } = {}) {
  return function TestForm({ navigation }) {
    const form = useAppForm({
      schema,
      defaultValues: { phone: '', urls: [] },
      draftKey,
      onSubmit: async (values) => {
        await onSubmit(values);
        navigation.goBack();
      },
    });
    return (
      <FormScreen title="Form" form={form}>
        <TextField control={form.control} name="phone" label="Phone" />
        <MediaField control={form.control} name="urls" label="Media" maxCount={2} allowsVideo />
      </FormScreen>
    );
  };
}

function submitPhone(text) {
  fireEvent.changeText(screen.getByLabelText('Phone'), text);
  fireEvent.press(screen.getByText('Save'));
}

it.each([
  '050-234-5678',
  '+972 050 234 5678',
  '00972502345678',
  '\u202a+972 50\u2011234\u20115678\u202c',
])('T1: submits %j as E.164', async (text) => {
  const onSubmit = jest.fn();
  const { hasGoneBack } = await renderScreen(createForm({ onSubmit }));

  submitPhone(text);
  await waitFor(() => expect(hasGoneBack()).toBe(true));

  expect(onSubmit).toHaveBeenCalledWith({ phone: '+972502345678', urls: [] });
});

it('treats blank text as missing', async () => {
  await renderScreen(createForm());

  submitPhone('  ');

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
});

it('shows why a save failed', async () => {
  const onSubmit = () => Promise.reject({ status: 413, code: 'body_too_large', message: '' });
  await renderScreen(createForm({ onSubmit }));

  submitPhone('0502345678');

  expect(await screen.findByText('This is too large to send.')).toBeOnTheScreen();
});

it('asks before typed text is lost', async () => {
  await renderScreen(createForm());
  fireEvent.changeText(screen.getByLabelText('Phone'), '050');

  fireEvent.press(await screen.findByLabelText('Back'));

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('restores a draft', async () => {
  const Form = createForm({ draftKey: 'test' });
  const app = await renderScreen(Form);
  fireEvent.changeText(screen.getByLabelText('Phone'), '050');
  await screen.findByDisplayValue('050');
  screen.unmount();

  await renderScreen(Form, { app });

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('050');
});

it.each([
  ['a 61 s video', [createVideo({ durationS: 61 })], 'A video can be up to 60 seconds long.'],
  ['a 101 MB video', [createVideo({ sizeBytes: 101 * 2 ** 20 })], 'A video can be up to 100 MB.'],
  ['an 11 MB photo', [createPhoto({ sizeBytes: 11 * 2 ** 20 })], 'A photo can be up to 10 MB.'],
  ['one file too many', [createPhoto(), createPhoto(), createPhoto()], 'Up to 2 attachments'],
])('explains the refusal of %s', async (_, media, expectedMessage) => {
  const { device } = await renderScreen(createForm());
  device.media.queueGalleryPick(...media);

  fireEvent.press(screen.getByText('Gallery'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
