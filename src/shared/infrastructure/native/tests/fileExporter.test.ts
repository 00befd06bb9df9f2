import { saveDocuments } from '@react-native-documents/picker';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { fileExporter } from '../fileExporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('react-native-print', () => ({ __esModule: true, default: { print: jest.fn() } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  saveDocuments: jest.fn(),
}));

const file = { directory: 'caches', name: 'Q-1 Zoë.pdf' } as const;
const mimeType = 'application/pdf';

beforeEach(() => jest.resetAllMocks());

test('share attaches the file by its encoded URL', async () => {
  await fileExporter.share({ subject: 'Quote Q-1', attachment: { file, mimeType } });

  expect(Share.open).toHaveBeenCalledWith({
    subject: 'Quote Q-1',
    url: 'file:///caches/Q-1%20Zo%C3%AB.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('share sends text without a URL', async () => {
  await fileExporter.share({ subject: 'Shopping list', message: '3 gal eggshell' });

  expect(Share.open).toHaveBeenCalledWith({
    subject: 'Shopping list',
    message: '3 gal eggshell',
    failOnCancel: false,
  });
});

test('printPdf passes an unencoded path', async () => {
  await fileExporter.printPdf(file);

  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/caches/Q-1 Zoë.pdf',
    jobName: 'Q-1 Zoë.pdf',
  });
});

test('saveToFiles copies the file', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://1', name: null, error: null }]);

  expect(await fileExporter.saveToFiles(file, mimeType)).toBe('saved');
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///caches/Q-1%20Zo%C3%AB.pdf'],
    fileName: 'Q-1 Zoë.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

test('saveToFiles reports a dismissed dialog as cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileExporter.saveToFiles(file, mimeType)).toBe('cancelled');
});

test('saveToFiles rejects when the result carries an error', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: '', name: null, error: 'ENOSPC' }]);

  await expect(fileExporter.saveToFiles(file, mimeType)).rejects.toThrow('ENOSPC');
});

test('saveToFiles rethrows any other error', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(fileExporter.saveToFiles(file, mimeType)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
