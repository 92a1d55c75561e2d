import { replyWithError } from '../../dev/testing/FakeApi';
import { startRuntime } from '../../dev/testing/startRuntime';
import { callEndpoint } from './endpointTypes';

it("reports the server's 404 when the cached response cannot be removed", async () => {
  const { runtime, device, api } = await startRuntime();
  api.on('GET /me', replyWithError(404, 'not_found'));
  jest.spyOn(device.files, 'remove').mockRejectedValue(new Error('EACCES'));
  jest.spyOn(console, 'warn').mockImplementation();

  const request = runtime.store.dispatch(callEndpoint('getMe', undefined));

  await expect(request.unwrap()).rejects.toMatchObject({ status: 404, code: 'not_found' });
});
