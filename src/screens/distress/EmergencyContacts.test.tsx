import { fireEvent, screen } from '@testing-library/react-native';

import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { startRuntime } from '../../../dev/testing/startRuntime';
import EmergencyContactFormScreen from './EmergencyContactFormScreen';
import LocationPermissionCard from './LocationPermissionCard';

const MOTHER = { id: 'mother', name: 'Mom', phone: '+972525551234', email: null };

async function renderForm(params = {}) {
  const app = await startRuntime();
  app.setOnline(false);
  await app.runtime.emergencyContacts.saveContact(MOTHER);
  return renderScreen(EmergencyContactFormScreen, { app, params });
}

function fillFields(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

describe('contact form', () => {
  it.each(['0545551234', '054-555 1234', '+972 (0)54 555 1234', '\u202a+972-54-5551234\u202c'])(
    'saves %s in E.164',
    async (phone) => {
      const { runtime } = await renderForm();

      fillFields({ Name: 'Eitan', Phone: phone });
      await press('Save');

      expect(runtime.emergencyContacts.getState().contacts[1]).toMatchObject({
        phone: '+972545551234',
        email: null,
      });
    },
  );

  it("refuses another contact's number", async () => {
    await renderForm();

    fillFields({ Name: 'Rina', Phone: '052-555-1234' });
    await press('Save');

    expect(screen.getByText('Another contact already has this number')).toBeOnTheScreen();
  });

  it('adds an e-mail address to an existing contact', async () => {
    const { runtime } = await renderForm({ contactId: 'mother' });

    fillFields({ 'E-mail': 'Rina@example.com ' });
    await press('Save');

    expect(runtime.emergencyContacts.getState().contacts).toEqual([
      { ...MOTHER, email: 'rina@example.com' },
    ]);
  });

  it('deletes an edited contact after one confirmation', async () => {
    const { runtime, hasGoneBack } = await renderForm({ contactId: 'mother' });
    fillFields({ Name: 'Rina' });

    await press('Delete contact');
    await press('Delete');

    expect([runtime.emergencyContacts.getState().contacts, hasGoneBack()]).toEqual([[], true]);
  });
});

describe('location explanation', () => {
  async function renderCard() {
    const app = await startRuntime();
    app.device.location.setPermission('undetermined');
    return renderScreen(() => <LocationPermissionCard isOneTime />, { app });
  }

  it('prompts when the rider agrees', async () => {
    const { device } = await renderCard();

    await press('Allow location');

    expect(device.location.permissionRequestCount).toBe(1);
  });

  it('disappears when dismissed', async () => {
    await renderCard();

    await press('Not now');

    expect(screen.queryByText('So that help can find you')).toBeNull();
  });
});
