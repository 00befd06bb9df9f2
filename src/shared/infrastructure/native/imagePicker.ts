import { launchImageLibrary } from 'react-native-image-picker';
import { UserFacingError } from '../../domain/errors';
import type { ImageMimeType, ImagePicker } from '../../domain/services';

const PNG_BASE64_SIGNATURE = 'iVBORw0KGgo';
const JPEG_BASE64_SIGNATURE = '/9j/';

/** The asset's own `type` is unreliable: Android re-encodes WebP and GIF as JPEG and keeps it. */
function detectMimeType(base64: string): ImageMimeType {
  if (base64.startsWith(PNG_BASE64_SIGNATURE)) {
    return 'image/png';
  }
  if (base64.startsWith(JPEG_BASE64_SIGNATURE)) {
    return 'image/jpeg';
  }
  throw new UserFacingError(
    `pickImage: expected PNG or JPEG data, received base64 prefix "${base64.slice(0, 8)}"`,
    "That picture can't be used. Choose a PNG or JPEG.",
  );
}

export const imagePicker: ImagePicker = {
  async pickImage(maxPixels) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      includeBase64: true,
      maxWidth: maxPixels,
      maxHeight: maxPixels,
      // Together, these two options make iOS convert HEIC to JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });

    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const base64 = response.assets?.[0]?.base64;
    if (!base64) {
      throw new Error(
        `pickImage: no image data (errorCode "${response.errorCode}": ${response.errorMessage})`,
      );
    }
    return { status: 'picked', base64, mimeType: detectMimeType(base64) };
  },
};
