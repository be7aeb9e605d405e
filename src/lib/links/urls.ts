import { normalizeDigits } from '@/lib/text';
import type { Links } from '@/types/services/system';

/** Coordinates take precedence over the address. */
export type Destination = { address?: string; lat?: number; lng?: number };

/** Captures the first number and its extension. A slash continues a number only after an area code. */
const PHONE_PATTERN =
  /(\+?\(?\d(?:[\d\s]{1,7}\/)?(?:[\d\s.)–-]|\(\d+\))*)(?:,?\s*(?:ext\w*\.?|[x#;])\s*(\d+))?/i;

/** Removes formatting and remarks. A comma makes the dialer pause before an extension. */
export function buildPhoneUrl(phone: string): string {
  const [, number = '', extension] = PHONE_PATTERN.exec(normalizeDigits(phone)) ?? [];
  // In "+44 (0)20", the trunk prefix is not dialed after the country code.
  const digits = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return extension === undefined ? `tel:${digits}` : `tel:${digits},${extension}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

function encodeDestination({ address, lat, lng }: Destination): string {
  if (lat !== undefined && lng !== undefined) return `${lat},${lng}`;
  // A geo: query reads parentheses as a label, and encodeURIComponent leaves them unchanged.
  return encodeURIComponent(address?.trim() ?? '')
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

export function hasDestination(destination: Destination): boolean {
  return encodeDestination(destination) !== '';
}

/** `webUrl` is the fallback for a device without a maps app. */
export function buildDirectionsUrls(
  destination: Destination,
  scheme: Links['mapsScheme']
): { appUrl: string; webUrl: string } {
  const query = encodeDestination(destination);
  if (scheme === 'maps') {
    return { appUrl: `maps://?daddr=${query}`, webUrl: `https://maps.apple.com/?daddr=${query}` };
  }
  return {
    appUrl: `geo:0,0?q=${query}`,
    webUrl: `https://www.google.com/maps/dir/?api=1&destination=${query}`,
  };
}
