import { FakeApi } from '../../../dev/testing/FakeApi';
import { press } from '../../../dev/testing/press';
import { renderScreen } from '../../../dev/testing/renderScreen';
import SettingsScreen from './SettingsScreen';

async function exportData() {
  const api = new FakeApi().on('GET /me/export', '{"formatVersion":1}');
  const { device } = await renderScreen(SettingsScreen, { api });
  await press(/Export my data/);
  return device;
}

it('shares the export as one JSON file', async () => {
  const { share } = await exportData();

  expect(share.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
});

it("writes the server's response to the exported file", async () => {
  const { files, share } = await exportData();

  expect(await files.readText(share.sharedFiles[0].path)).toBe('{"formatVersion":1}');
});
