/** Removes separators, and the `(0)` of `+44 (0)20 …`, which is not dialled after a country code. */
export function buildPhoneUrl(phone: string): string {
  const number = phone.replace(/(\d\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return `tel:${number}`;
}

export function buildMailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
