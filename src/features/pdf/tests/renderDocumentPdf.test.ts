import { createStandIns } from '../../../../dev/standIns/createStandIns';
import { buildBusiness, buildQuote } from '../../../../test/support/builders';
import type { Business } from '../../../shared/domain/entities/business';
import { renderDocumentPdf } from '../application/renderDocumentPdf';
import { loadPrintedDocument } from './documentRendering';

async function renderRequest(overrides: Partial<Business>, storedFileName?: string) {
  const standIns = createStandIns();
  if (storedFileName) {
    const file = { directory: 'documents', name: storedFileName } as const;
    await standIns.files.writeFile(file, 'AAEC', 'base64');
  }
  const business = [buildBusiness(overrides)];
  await renderDocumentPdf(standIns, await loadPrintedDocument(buildQuote(), { business }));
  return standIns.pdfRenderer.requests[0]!;
}

test("the request has the document's file name and the business's paper size", async () => {
  expect(await renderRequest({ paperSize: 'a4' })).toMatchObject({
    fileName: 'Quote Q-0001 Dana Whitfield.pdf',
    paperSize: 'a4',
  });
});

test.each([
  ['logo.png', 'src="data:image/png;base64,AAEC"'],
  ['logo.jpg', 'src="data:image/jpeg;base64,AAEC"'],
])('%s is embedded in the page', async (logoFileName, expectedAttribute) => {
  const { html } = await renderRequest({ logoFileName }, logoFileName);

  expect(html).toContain(expectedAttribute);
});

test('a missing logo file gives a PDF without a logo', async () => {
  const { html } = await renderRequest({ logoFileName: 'logo.png' });

  expect(html).not.toContain('<img');
});
