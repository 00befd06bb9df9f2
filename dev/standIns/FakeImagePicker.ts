import type { ImagePicker, ImagePickerResult } from '../../src/shared/domain/services';
import { Faults } from './faults';

/** A 192 × 192 PNG of a paint roller. */
const LOGO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAMAAAADAAQMAAABoEv5EAAAABlBMVEUPdm7////55LhXAAAAlElEQVR42u3VMQ6AIBAEQDpKnsBTeJo82ZLCiJVyS7zEBEwUdsubgoSwnDEMw0ySJZ/Bub3meQVwBRKAL7ABhAK7cnZ1ekcQ8xz/BXDBI0J0nwd4Vy8B9EMCNEoCdFACtFYC9Nwl5TMgtMD9tzgSROUuCO1gqz0ryq48QV/t2QYI1WYmECaEjo1SW6v2XP8yGIZ5mANREdodqwo6NwAAAABJRU5ErkJggg==';

export class FakeImagePicker implements ImagePicker {
  readonly faults = new Faults();
  outcome: ImagePickerResult['status'] = 'picked';
  image: Omit<Extract<ImagePickerResult, { status: 'picked' }>, 'status'> = {
    base64: LOGO_BASE64,
    mimeType: 'image/png',
  };

  async pickImage(): Promise<ImagePickerResult> {
    await this.faults.inject('pickImage');
    return this.outcome === 'picked'
      ? { status: 'picked', ...this.image }
      : { status: this.outcome };
  }
}
