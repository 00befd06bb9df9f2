import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfRenderer } from '../pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const request = { html: '<p>Quote</p>', fileName: 'Q-0001 Muñoz.pdf', paperSize: 'a4' } as const;

function hangNextRender() {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/tmp/PDF_1.pdf' });
  jest.mocked(exists).mockResolvedValue(true);
});

afterEach(() => jest.useRealTimers());

test('the library receives the paper size, the margin and a white background', async () => {
  await createPdfRenderer().renderPdf(request);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Quote</p>',
    width: 595,
    height: 842,
    padding: 42,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('the PDF replaces the cached file of the requested name', async () => {
  const file = await createPdfRenderer().renderPdf(request);

  expect(file).toEqual({ directory: 'caches', name: 'Q-0001 Muñoz.pdf' });
  expect(unlink).toHaveBeenCalledWith('/caches/Q-0001 Muñoz.pdf');
  expect(moveFile).toHaveBeenCalledWith('/tmp/PDF_1.pdf', '/caches/Q-0001 Muñoz.pdf');
});

test('a render that writes no file rejects', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await expect(createPdfRenderer().renderPdf(request)).rejects.toThrow('no file was written');
});

test('a library error rejects', async () => {
  jest.mocked(generatePDF).mockRejectedValue(new Error('Layout failed'));

  await expect(createPdfRenderer().renderPdf(request)).rejects.toThrow('Layout failed');
});

test('a second render waits for the first', async () => {
  const renderer = createPdfRenderer();
  hangNextRender();

  renderer.renderPdf(request);
  renderer.renderPdf(request);
  await jest.advanceTimersByTimeAsync(1000);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('a render that hangs times out and releases the queue', async () => {
  const renderer = createPdfRenderer();
  hangNextRender();

  const results = Promise.allSettled([renderer.renderPdf(request), renderer.renderPdf(request)]);
  await jest.advanceTimersByTimeAsync(32_000);

  expect(await results).toMatchObject([
    { status: 'rejected', reason: { message: 'renderPdf: timed out after 32000 ms' } },
    { status: 'fulfilled' },
  ]);
});
