import { FakeFileStore } from './FakeFileStore';

it('lists only the files directly inside a directory, with their sizes in bytes', async () => {
  const files = new FakeFileStore();
  await files.writeText('rides/title.txt', 'סוס');
  await files.writeText('rides/photos/1.jpg', 'jpeg');

  expect(await files.listFiles('rides')).toMatchObject([{ name: 'title.txt', sizeBytes: 6 }]);
});

it('removes a directory tree and keeps a sibling with the same prefix', async () => {
  const files = new FakeFileStore();
  await files.writeText('rides/photos/1.jpg', 'jpeg');
  await files.writeText('rides-old/1.txt', 'text');

  await files.remove('rides');

  expect([...files.entries.keys()]).toEqual(['rides-old/1.txt']);
});
