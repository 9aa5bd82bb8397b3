import { File, Paths } from 'expo-file-system';

import { createExpoFiles } from './expoFileAdapter';

// The preset backs expo-file-system with the in-memory native module that the library ships.
const files = createExpoFiles();

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

it('moves a file into a new directory and returns its size', async () => {
  const source = new File(Paths.cache, 'capture.jpg');
  source.write(new Uint8Array(42));

  const byteCount = await files.moveFile(source.uri, 'account/reports/photo.jpg');

  expect(byteCount).toBe(42);
  expect(source.exists).toBe(false);
});

it('replaces the text of an existing file', async () => {
  await files.writeText('reports/report.geojson', 'first');

  await files.writeText('reports/report.geojson', 'second');

  expect(await new File(files.getUri('reports/report.geojson')).text()).toBe('second');
});

it('lists the files of a directory without its subdirectories', async () => {
  await files.writeText('account/notes.txt', 'text');
  await files.writeText('account/reports/report.geojson', '{}');

  expect(await files.listFileNames('account')).toEqual(['notes.txt']);
});

it('lists nothing for a missing directory', async () => {
  expect(await files.listFileNames('missing')).toEqual([]);
});

it('deletes a file, and succeeds when it is already gone', async () => {
  await files.writeText('reports/report.geojson', '{}');

  await files.deleteFile('reports/report.geojson');
  await files.deleteFile('reports/report.geojson');

  expect(await files.listFileNames('reports')).toEqual([]);
});
