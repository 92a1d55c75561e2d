import { FakeApi, replyWithError } from '../../dev/testing/FakeApi';
import { createPage, flushPromises, startRuntime } from '../../dev/testing/startRuntime';
import { signOut } from '../stores/signOut';

const MOTHER = { id: 'mother', name: 'Mom', phone: '+972525551234', email: null };
const TRAINER = { id: 'trainer', name: 'Eitan', phone: '+972545551234', email: null };

async function startWithMother() {
  const api = new FakeApi().on('GET /emergency-contacts', createPage([MOTHER]));
  const app = await startRuntime({ api });
  await app.runtime.emergencyContacts.synchronize();
  return app;
}

function listNames({ runtime }) {
  return runtime.emergencyContacts.getState().contacts.map(({ name }) => name);
}

it("restores the server's contacts on a new phone", async () => {
  expect(listNames(await startWithMother())).toEqual(['Mom']);
});

it('keeps contacts, including one added offline, across a restart', async () => {
  const app = await startWithMother();
  app.setOnline(false);
  await app.runtime.emergencyContacts.saveContact(TRAINER);

  expect(listNames(await app.restart())).toEqual(['Mom', 'Eitan']);
});

it('keeps contacts when the token has expired', async () => {
  const app = await startWithMother();
  app.api.on('POST /auth/refresh', replyWithError(401, 'unauthorized'));
  await app.runtime.session.refresh().catch(() => undefined);

  expect(listNames(await app.restart())).toEqual(['Mom']);
});

it("applies unsent changes to the server's list", async () => {
  const app = await startWithMother();
  app.runtime.outbox.setSendingEnabled(false);
  await app.runtime.emergencyContacts.deleteContact(MOTHER);
  await app.runtime.emergencyContacts.saveContact(TRAINER);

  await app.runtime.emergencyContacts.synchronize();

  expect(listNames(app)).toEqual(['Eitan']);
});

it('ignores a response that predates a change', async () => {
  const app = await startWithMother();
  let sendResponse;
  app.api.on('GET /emergency-contacts', () => new Promise((resolve) => (sendResponse = resolve)));
  app.api.on('PUT /emergency-contacts/trainer', TRAINER);
  const synchronizing = app.runtime.emergencyContacts.synchronize();
  await app.runtime.emergencyContacts.saveContact(TRAINER);
  await flushPromises();

  sendResponse(createPage([MOTHER]));
  await synchronizing;

  expect(listNames(app)).toEqual(['Mom', 'Eitan']);
});

it('sends only the last of several offline edits', async () => {
  const app = await startWithMother();
  app.api.on('PUT /emergency-contacts/mother', MOTHER);
  app.setOnline(false);
  await app.runtime.emergencyContacts.saveContact({ ...MOTHER, name: 'Rin' });
  await app.runtime.emergencyContacts.saveContact({ ...MOTHER, name: 'Rina' });

  app.setOnline(true);
  await flushPromises();

  const requests = app.api.getRequests('PUT /emergency-contacts/mother');
  expect(requests.map(({ body }) => body.name)).toEqual(['Rina']);
});

it('clears the contacts and their file at sign-out', async () => {
  const app = await startWithMother();

  await app.runtime.store.dispatch(signOut());

  expect(listNames(app)).toEqual([]);
  expect([...app.device.files.entries.keys()]).toEqual([]);
});
