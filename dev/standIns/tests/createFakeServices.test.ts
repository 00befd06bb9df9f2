import { createFakeServices } from '../createFakeServices';

test('a shared PDF contains the rendered HTML', async () => {
  const { pdfRenderer, exporter } = createFakeServices();
  const file = await pdfRenderer.renderPdf({
    html: '<p>é</p>',
    fileName: 'a.pdf',
    paperSize: 'a4',
  });

  await exporter.share({ subject: 'Quote', attachment: { file, mimeType: 'application/pdf' } });

  expect(exporter.exports[0].file?.text).toBe('<p>é</p>');
});

test('appendFile joins padded base64 chunks as bytes', async () => {
  const { files } = createFakeServices();
  const file = { directory: 'caches', name: 'snapshot' } as const;

  await files.appendFile(file, 'YQ==', 'base64');
  await files.appendFile(file, 'Yg==', 'base64');

  expect(await files.readFile(file, 'utf8')).toBe('ab');
});

test('fetch rejects while the network is offline', async () => {
  const services = createFakeServices({ fetch: async () => new Response() });

  services.network.setOnline(false);

  await expect(services.fetch(services.apiBaseUrl)).rejects.toThrow('Network request failed');
});

test('a restorable subscription grants Pro only after restore', async () => {
  const { billing } = createFakeServices();

  await billing.setSubscription('restorable');

  expect((await billing.getEntitlement()).isPro).toBe(false);
  expect((await billing.restore()).isPro).toBe(true);
});
