import { buildBusiness } from '../../../../test/support/builders';
import { createTestDependencies, type TestDependencies } from '../../../../test/support/store';
import { readLogoDataUrl } from '../../../shared/domain/logo';
import { saveBusiness } from '../application/saveBusiness';
import { createBusinessFormSchema, toBusinessFormValues } from '../domain/businessForm';

const formValues = toBusinessFormValues(buildBusiness(), 'en-US');
const fields = createBusinessFormSchema('en-US').parse(formValues);
const FIRST_LOGO = { base64: 'AAAA', mimeType: 'image/png' } as const;
const SECOND_LOGO = { base64: 'BBBB', mimeType: 'image/jpeg' } as const;

async function readLogo({ store, files }: TestDependencies) {
  return readLogoDataUrl(files, (await store.getBusiness()).logoFileName);
}

test('the form reads typed text into the stored values', () => {
  const typed = {
    ...formValues,
    addressLines: ' 204 Mill Street \n\nSpringfield\n',
    defaultTaxRate: '8,25 %',
    nextQuoteNo: '0042',
  };

  expect(createBusinessFormSchema('en-US').parse(typed)).toMatchObject({
    addressLines: ['204 Mill Street', 'Springfield'],
    defaultTaxRate: 8.25,
    nextQuoteNo: 42,
  });
});

test('a new logo replaces the old one', async () => {
  const dependencies = await createTestDependencies();
  await saveBusiness(dependencies, fields, FIRST_LOGO);

  await saveBusiness(dependencies, fields, SECOND_LOGO);

  expect(await readLogo(dependencies)).toBe('data:image/jpeg;base64,BBBB');
});

test('a failed save keeps the old logo', async () => {
  const dependencies = await createTestDependencies();
  await saveBusiness(dependencies, fields, FIRST_LOGO);
  dependencies.storage.failAtWrite(1);

  await expect(saveBusiness(dependencies, fields, SECOND_LOGO)).rejects.toThrow();

  expect(await readLogo(dependencies)).toBe('data:image/png;base64,AAAA');
});

test('removing the logo deletes its file', async () => {
  const dependencies = await createTestDependencies();
  await saveBusiness(dependencies, fields, FIRST_LOGO);
  const { logoFileName } = await dependencies.store.getBusiness();

  await saveBusiness(dependencies, fields, 'remove');

  expect(await readLogoDataUrl(dependencies.files, logoFileName)).toBeNull();
});
