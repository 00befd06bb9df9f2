import { PDF_ENDPOINT_PATH } from '../../dev/preview/pdfEndpoint';
import { readPdfText } from './support/exportedPdf';
import { expect, test } from './support/fixtures';

test('the preview keeps its data across a reload', async ({ page, openApp }) => {
  await openApp({ data: 'sample' });

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Documents' })).toBeVisible();
});

test('the preview forwards API requests to the server', async ({ page, openApp }) => {
  await openApp();

  const status = await page.evaluate(async () => {
    const { fetch, apiBaseUrl } = window.brushbook;
    return (await fetch(`${apiBaseUrl}/health`)).status;
  });

  expect(status).toBe(200);
});

test('the PDF renderer runs no script', async ({ page, openApp }) => {
  await openApp();

  await page.evaluate(async html => {
    const { pdfRenderer, exporter } = window.brushbook;
    await exporter.printPdf(
      await pdfRenderer.renderPdf({ html, fileName: 'Quote.pdf', paperSize: 'a4' }),
    );
  }, '<p>Café quote</p><script>document.write("Script ran")</script>');

  expect(await readPdfText(page)).toBe('Café quote');
});

test('the PDF endpoint refuses a request that is not from the preview', async ({ request }) => {
  const response = await request.post(PDF_ENDPOINT_PATH, { data: { html: '', paperSize: 'a4' } });

  expect(response.status()).toBe(403);
});

test('a wide window shows the app in a phone frame beside its controls', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Load sample business' }).click();

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Documents' })).toBeVisible();
});
