import { createId } from '../../../shared/domain/createId';
import { getLogoFile, type LogoImage } from '../../../shared/domain/logo';
import type { Dependencies } from '../../../shared/infrastructure/dependencies';
import type { BusinessFields } from '../domain/businessForm';

export type LogoChange = 'keep' | 'remove' | LogoImage;

/** A new logo gets a new file name, so that a failed save leaves the old one in place. */
export async function saveBusiness(
  { store, files }: Pick<Dependencies, 'store' | 'files'>,
  changes: Partial<BusinessFields>,
  logoChange: LogoChange,
): Promise<void> {
  let logoFileName: string | null = null;
  if (typeof logoChange === 'object') {
    logoFileName = `logo-${createId()}.${logoChange.mimeType === 'image/png' ? 'png' : 'jpg'}`;
    await files.writeFile(getLogoFile(logoFileName), logoChange.base64, 'base64');
  }
  const previousFileName = await store.runTransaction(async transaction => {
    const business = await store.getBusiness();
    const logoFields = logoChange === 'keep' ? {} : { logoFileName };
    transaction.saveRecord('business', { ...business, ...changes, ...logoFields });
    return business.logoFileName;
  });
  if (previousFileName !== null && logoChange !== 'keep') {
    // The save has succeeded, and a leftover file is harmless.
    await files.deleteFile(getLogoFile(previousFileName)).catch(() => undefined);
  }
}
