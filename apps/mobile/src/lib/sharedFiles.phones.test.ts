import { File, Paths } from 'expo-file-system';
import { native } from '@/testing/nativeModules';
import { eraseSharedFiles, sharePage } from './sharedFiles';

const { shareAsync } = native.ExpoSharing;

test('a page is shared as a named PDF, of which sign-out leaves no copy', async () => {
  const printed = new File(Paths.cache, 'c0ffee.pdf');
  printed.create();
  printed.write('%PDF');
  native.ExpoPrint.printToFileAsync.mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  await sharePage('SM-7_supply', '<h1>Supply</h1>');
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri.split('/').at(-1), options?.mimeType]).toEqual([
    'SM-7_supply.pdf',
    'application/pdf',
  ]);
  expect(await new File(uri).text()).toBe('%PDF');

  eraseSharedFiles();
  expect([printed.exists, new File(uri).exists]).toEqual([false, false]);
});
