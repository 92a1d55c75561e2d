import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { files } from './files';
import { share } from './share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));

beforeEach(() => jest.resetAllMocks());

describe('writeText', () => {
  it('renames a complete temporary file over the target on Android', async () => {
    Platform.OS = 'android';

    await files.writeText('outbox/1.json', 'text');

    expect(fs.writeFile.mock.calls).toEqual([['/cache/uuid.tmp', 'text', 'utf8']]);
    expect(fs.moveFile.mock.calls).toEqual([['/cache/uuid.tmp', '/documents/outbox/1.json']]);
  });

  it('leaves the target alone when the temporary write fails', async () => {
    Platform.OS = 'android';
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(files.writeText('outbox/1.json', 'text')).rejects.toThrow('ENOSPC');
    expect(fs.moveFile).not.toHaveBeenCalled();
  });

  it('writes the target in one call on iOS', async () => {
    Platform.OS = 'ios';

    await files.writeText('outbox/1.json', 'text');

    expect(fs.writeFile.mock.calls).toEqual([['/documents/outbox/1.json', 'text', 'utf8']]);
  });

  it('creates the parent directories', async () => {
    await files.writeText('accounts/a/1.json', 'text');

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/accounts/a');
  });
});

it.each([
  ['file:///tmp/%D7%A1%D7%95%D7%A1%201.jpg', '/tmp/סוס 1.jpg'],
  ['content://downloads/document/raw%3A12', 'content://downloads/document/raw%3A12'],
])('imports %s from %s', async (uri, expectedSource) => {
  await files.importFile(uri, 'media/1.jpg');

  expect(fs.copyFile).toHaveBeenCalledWith(expectedSource, '/documents/media/1.jpg');
});

it('escapes a file name in its URI', () => {
  expect(files.getUri('exports/ride #2.gpx')).toBe('file:///documents/exports/ride%20%232.gpx');
});

it('lists files and omits directories', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readDir.mockResolvedValue([
    { name: 'a.json', size: 12, mtime: new Date(5000), isFile: () => true },
    { name: 'nested', size: 0, mtime: new Date(5000), isFile: () => false },
  ]);

  expect(await files.listFiles('cache')).toEqual([
    { name: 'a.json', sizeBytes: 12, modifiedAtMs: 5000 },
  ]);
});

describe('remove', () => {
  it('resolves both of two concurrent calls for one file', async () => {
    let isPresent = true;
    fs.exists.mockImplementation(async () => isPresent);
    fs.unlink.mockImplementation(async () => {
      if (!isPresent) throw new Error('ENOENT');
      isPresent = false;
    });

    const results = await Promise.allSettled([files.remove('a.json'), files.remove('a.json')]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
  });

  it('rejects when the file remains', async () => {
    fs.exists.mockResolvedValue(true);
    fs.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(files.remove('a.json')).rejects.toThrow('EACCES');
  });
});

describe('a missing path', () => {
  beforeEach(() => fs.exists.mockResolvedValue(false));

  it('reads as null', async () => {
    expect(await files.readText('a.json')).toBeNull();
  });

  it('lists as empty', async () => {
    expect(await files.listFiles('cache')).toEqual([]);
  });

  it('cannot be uploaded', async () => {
    await expect(files.createUploadBody('a.jpg', 'image/jpeg')).rejects.toThrow('does not exist');
  });
});

it('shares a file from the cache directory under its own name', async () => {
  await share.shareFile('exports/ride.gpx', 'application/gpx+xml');

  expect(fs.copyFile).toHaveBeenCalledWith('/documents/exports/ride.gpx', '/cache/shared/ride.gpx');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/ride.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});
