import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../../../services/device/documentPicker.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { ImportScreen } from '../ui/ImportScreen.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FARM = { name: 'River farm', centerLat: 14.25, centerLng: -90.75 };
const pressButton = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

/** Import requests stay pending in `uploads` until they are aborted. */
async function openImport({ role, byteCount = 100 } = {}) {
  const uploads = [];
  const handleRequest = (config) =>
    new Promise((_resolve, reject) => {
      if (!config.url.includes('/imports/')) throw new Error('Network Error');
      uploads.push(config);
      config.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const renderScreen = ({ records }) => <ImportScreen farmId={records.farm[0].id} kind="fields" />;
  const { device } = await renderWithProviders(renderScreen, {
    role,
    adapter: handleRequest,
    changes: [createRecord('farm', FARM)],
  });
  device.documentPicker.nextFiles.push({ name: 'map.kml', byteCount, uploadPart: 'content' });
  return uploads;
}

test('an upload shows its progress, and cancelling it is no error', async () => {
  const uploads = await openImport();
  await pressButton('Choose a file');
  act(() => uploads[0].onUploadProgress({ progress: 0.4 }));
  expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({ now: 40 });

  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  expect(screen.queryByText(/No connection to the server/)).toBeNull();
});

test('a file over the limit is refused before it is sent', async () => {
  const uploads = await openImport({ byteCount: 60_000_000 });
  await pressButton('Choose a file');
  expect(screen.getByText(/This file is over 50 MB/)).toBeOnTheScreen();
  expect(uploads).toEqual([]);
});

test('a technician cannot import fields', async () => {
  await openImport({ role: 'technician' });
  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});

test('a picked file is uploaded from its URI, and a cancelled pick gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'map.kml', size: 9, uri: 'file:///cache/1' }] });
  expect(await documentPicker.pickFile()).toMatchObject({
    byteCount: 9,
    uploadPart: { name: 'map.kml', uri: 'file:///cache/1' },
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documentPicker.pickFile()).toBeNull();
});
