import { buildBusiness } from '../../../../test/support/builders';
import { getLogoFile } from '../../../shared/domain/logo';
import { createBackup } from '../application/createBackup';
import { restoreBackup } from '../application/restoreBackup';
import { createPhone, readStorage, restorePhone } from './phones';

const LATER = '2027-03-01T00:00:00.000Z';
const JPEG_BASE64 = '/9j/4AAQ';

describe('a first merge onto a phone with a newer Business and logo', () => {
  async function createPhonesWithLogos() {
    const first = await createPhone({ business: [buildBusiness({ logoFileName: 'first.png' })] });
    await first.files.writeFile(getLogoFile('first.png'), first.imagePicker.image.base64, 'base64');
    await createBackup(first);
    const business = buildBusiness({
      name: 'Second',
      logoFileName: 'second.jpg',
      updatedAt: LATER,
    });
    const second = await createPhone({ business: [business] }, first.backend);
    await second.files.writeFile(getLogoFile('second.jpg'), JPEG_BASE64, 'base64');
    return { first, second };
  }

  test("takes the backup's Business with its logo", async () => {
    const { first, second } = await createPhonesWithLogos();

    await restoreBackup(second, async () => 'backup');

    expect((await second.store.getBusiness()).name).toBe('True Line Painting');
    expect(await second.files.readFile(getLogoFile('first.png'), 'base64')).toBe(
      first.imagePicker.image.base64,
    );
    expect(await second.files.hasFile(getLogoFile('second.jpg'))).toBe(false);
  });

  test("keeps the phone's when asked to, and its logo then reaches the other phone", async () => {
    const { first, second } = await createPhonesWithLogos();

    await restoreBackup(second, async () => 'phone');
    await createBackup(second);
    await restorePhone(first);

    expect(await first.store.getBusiness()).toMatchObject({
      name: 'Second',
      logoFileName: 'second.jpg',
    });
    expect(await first.files.readFile(getLogoFile('second.jpg'), 'base64')).toBe(JPEG_BASE64);
  });

  test('changes nothing when the question is cancelled', async () => {
    const { second } = await createPhonesWithLogos();
    const storageBefore = await readStorage(second);

    expect(await restoreBackup(second, async () => null)).toBeNull();
    expect(await readStorage(second)).toEqual(storageBefore);
  });

  test('is the only merge that asks', async () => {
    const { second } = await createPhonesWithLogos();
    const chooseSettings = jest.fn(async () => 'phone' as const);

    await restoreBackup(second, chooseSettings);
    await restoreBackup(second, chooseSettings);

    expect(chooseSettings).toHaveBeenCalledTimes(1);
  });
});
