import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { eraseSharedFiles, sharePage } from './sharedFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('a page is shared as a named PDF, of which sign-out leaves no copy', async () => {
  const printed = new File(Paths.cache, 'c0ffee.pdf');
  printed.create();
  printed.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  await sharePage('SM-7_supply', '<h1>Supply</h1>');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect([uri.split('/').at(-1), options?.mimeType]).toEqual([
    'SM-7_supply.pdf',
    'application/pdf',
  ]);
  expect(await new File(uri).text()).toBe('%PDF');

  eraseSharedFiles();
  expect([printed.exists, new File(uri).exists]).toEqual([false, false]);
});
