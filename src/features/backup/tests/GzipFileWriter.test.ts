import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { FakeFiles } from '../../../../dev/standIns/FakeFiles';
import { GzipFileWriter } from '../infrastructure/GzipFileWriter';

const FILE = { directory: 'caches', name: 'text.gz' } as const;

const texts = fc.array(
  fc
    .tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.integer({ min: 1, max: 4000 }))
    .map(([text, repeatCount]) => text.repeat(repeatCount)),
  { minLength: 1 },
);

test('zlib reads back any sequence of texts, checksum included', async () => {
  await fc.assert(
    fc.asyncProperty(texts, async textList => {
      const files = new FakeFiles();
      const writer = new GzipFileWriter(files, FILE);
      for (const text of textList) {
        await writer.writeText(text);
      }
      await writer.close();

      expect(gunzipSync(await files.readBytes(FILE)).toString()).toBe(textList.join(''));
    }),
    { seed: 20270310, numRuns: 30 },
  );
});
