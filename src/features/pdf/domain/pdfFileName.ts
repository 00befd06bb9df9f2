// Allows the letters of most scripts, each at most 3 bytes in UTF-8. Excludes path separators,
// control and direction characters, surrogates, and what a URL or a file system reserves.
const UNSAFE_CHARACTERS = /[^\w&'()\u00c0-\u061b\u061d-\u1fff’\u3040-\ud7a3-]+/g;

// With the title and the extension, these keep a name within the file systems' 255 bytes.
const MAX_NUMBER_LENGTH = 30;
const MAX_CUSTOMER_NAME_LENGTH = 45;

/** "Invoice INV-27-0001 Dana Whitfield.pdf". A long number keeps its end, which is the counter. */
export function createPdfFileName(title: string, number: string, customerName: string): string {
  const parts = [
    title,
    number.replace(UNSAFE_CHARACTERS, '-').slice(-MAX_NUMBER_LENGTH),
    customerName.replace(UNSAFE_CHARACTERS, ' ').slice(0, MAX_CUSTOMER_NAME_LENGTH).trim(),
  ];
  return `${parts.filter(Boolean).join(' ')}.pdf`;
}
