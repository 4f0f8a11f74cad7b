import { getDocumentAsync } from 'expo-document-picker';
import { fakeBackend } from '@/testing/fakeBackend';
import { transport } from './transport';
import { chooseFile, uploadFile } from './uploads';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
const picker = jest.mocked(getDocumentAsync);

test('cancelling the picker chooses nothing', async () => {
  picker.mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseFile()).toBeNull();
});

test('a phone’s file reaches the network layer as its address, and progress comes back', async () => {
  await fakeBackend();
  const asset = { name: 'prices.csv', size: 12, uri: 'file:///cache/prices.csv', lastModified: 0 };
  picker.mockResolvedValue({ canceled: false, assets: [asset] });
  transport.defaults.adapter = async (config) => {
    config.onUploadProgress?.({ progress: 0.5 } as never);
    const data = { body: config.data, type: config.headers['Content-Type'] };
    return { status: 200, statusText: '', data, headers: {}, config };
  };
  const onProgress = jest.fn();

  const reply = await uploadFile('/files', (await chooseFile())!, { onProgress });

  expect(reply).toEqual({ body: { uri: asset.uri }, type: 'text/csv' });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
