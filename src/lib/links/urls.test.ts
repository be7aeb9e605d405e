import { buildDirectionsUrls, buildEmailUrl, buildPhoneUrl } from './urls';

it.each([
  ['maps', 'maps://?daddr=Hall%203%20%26%204%2C%20Messeplatz%20%231'],
  ['geo', 'geo:0,0?q=Hall%203%20%26%204%2C%20Messeplatz%20%231'],
])('percent-encodes an address for the %s scheme', (scheme, expected) => {
  expect(buildDirectionsUrls({ address: 'Hall 3 & 4, Messeplatz #1' }, scheme).appUrl).toBe(
    expected
  );
});

it('prefers coordinates to the address', () => {
  expect(buildDirectionsUrls({ address: 'Hall 3', lat: 47.6, lng: -122.3 }, 'geo').appUrl).toBe(
    'geo:0,0?q=47.6,-122.3'
  );
});

it.each([
  ['+1 (206) 555-0142', 'tel:+12065550142'],
  ['206.555.0142 ext. 12', 'tel:2065550142,12'],
  ['206 555 0142 #12', 'tel:2065550142,12'],
  ['(206) 555-0142 (after 5pm)', 'tel:2065550142'],
  ['206-555-0142 / 206-555-0177', 'tel:2065550142'],
  ['+49 30/5550142', 'tel:+49305550142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials %s as %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

it('keeps an email address from adding mail headers', () => {
  expect(buildEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
