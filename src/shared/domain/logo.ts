import type { AppFile, FileService, ImageMimeType } from './services';

export interface LogoImage {
  base64: string;
  mimeType: ImageMimeType;
}

export function getLogoFile(logoFileName: string): AppFile {
  return { directory: 'documents', name: logoFileName };
}

function getLogoMimeType(logoFileName: string): ImageMimeType {
  return logoFileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

export function toDataUrl({ base64, mimeType }: LogoImage): string {
  return `data:${mimeType};base64,${base64}`;
}

/** Resolves `null` when the business has no logo or its file is missing. */
export async function readLogoDataUrl(
  files: FileService,
  logoFileName: string | null,
): Promise<string | null> {
  if (logoFileName === null || !(await files.hasFile(getLogoFile(logoFileName)))) {
    return null;
  }
  const base64 = await files.readFile(getLogoFile(logoFileName), 'base64');
  return toDataUrl({ base64, mimeType: getLogoMimeType(logoFileName) });
}
