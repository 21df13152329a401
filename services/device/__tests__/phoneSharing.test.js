import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printing } from '../phone/printing.js';
import { sharing } from '../phone/sharing.js';
import { bytesByUri, Paths } from './support/mockFileSystem.js';

jest.mock('expo-file-system', () => require('./support/mockFileSystem.js'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);

test('a file and a PDF are shared under their own names, and only the latest stays on the phone', async () => {
  const [csvUri, pdfUri] = ['tasks.csv', 'report.pdf'].map((name) => `${Paths.cache}/shared/${name}`);
  await sharing.saveFile({ fileName: 'tasks.csv', mediaType: 'text/csv', bytes: BYTES });
  expect(shareAsync).toHaveBeenLastCalledWith(csvUri, expect.objectContaining({ mimeType: 'text/csv' }));
  expect([...bytesByUri]).toEqual([[csvUri, BYTES]]);

  const uri = `${Paths.cache}/Print/random.pdf`;
  bytesByUri.set(uri, BYTES);
  printToFileAsync.mockResolvedValue({ uri });
  await printing.createPdf({ html: '<p>Report</p>', fileStem: 'report' });
  expect(shareAsync).toHaveBeenLastCalledWith(pdfUri, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect([...bytesByUri]).toEqual([[pdfUri, BYTES]]);
});
