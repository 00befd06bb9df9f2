/** Keeps the digits and a leading plus of the main number, without an extension or a note. */
export function createPhoneUrl(scheme: 'tel' | 'sms', phone: string): string | null {
  // A slash after seven digits starts a second number; an earlier one follows an area code.
  const [firstNumber = ''] = phone.match(/^(\D*\d){7}[^/]*/) ?? [phone];
  const [mainNumber] = firstNumber.match(/\+?[\s(]*\d[\d\s().\u2010-\u2015/-]*/) ?? [];
  // The "(0)" in "+44 (0)20" is dialed only from inside the country.
  return mainNumber ? `${scheme}:${mainNumber.replace('(0)', '').replace(/[^\d+]/g, '')}` : null;
}

export function createEmailUrl(email: string): string | null {
  return email === '' ? null : `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
