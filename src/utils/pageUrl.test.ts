import {
  getHostname,
  maskPassword,
  parsePageUrl,
  removeCredentials,
  unmaskPassword,
} from './pageUrl';

function createUrlOfLength(length: number): string {
  return 'http://hub.test/'.padEnd(length, 'a');
}

describe('parsePageUrl', () => {
  test.each([
    ['https://example.test/a?b=c#d', 'https://example.test/a?b=c#d'],
    ['  http://hub.test/home\n', 'http://hub.test/home'],
    ['HTTPS://Hub.TEST/Home', 'https://hub.test/Home'],
    ['http://192.0.2.7:8123', 'http://192.0.2.7:8123/'],
    ['http://[2001:db8::1]:8123', 'http://[2001:db8::1]:8123/'],
    ['http://homeassistant', 'http://homeassistant/'],
    ['http://wall_panel.test', 'http://wall_panel.test/'],
    ['http://hub.test/living room', 'http://hub.test/living%20room'],
    ['http://anna:secret@hub.test', 'http://anna:secret@hub.test/'],
  ])('accepts %j as %s', (input, url) => {
    expect(parsePageUrl(input)).toEqual({ isValid: true, url });
  });

  test('accepts a host name with a non-ASCII letter', () => {
    expect(parsePageUrl('http://küche.test').isValid).toBe(true);
  });

  test.each([
    '',
    '   ',
    'example.test',
    'homeassistant.local:8123',
    '192.0.2.7:8123',
    '//example.test',
    'example.test/?next=http://other.test',
  ])('reports that %j has no scheme', input => {
    expect(parsePageUrl(input)).toEqual({
      isValid: false,
      error: 'missingScheme',
    });
  });

  test.each([
    'ftp://x',
    'file:///sdcard/page.html',
    'data:text/html,hello',
    'intent://scan/#Intent;end',
    'about:blank',
    'httpss://example.test',
    'http://',
    'http://exa mple.test',
    'http://example.test:65536',
    'http://192.0.2.256',
  ])('rejects %j', input => {
    expect(parsePageUrl(input)).toEqual({ isValid: false, error: 'invalid' });
  });

  test.each([
    [4096, true],
    [4097, false],
  ])('an address of %i characters is valid: %s', (length, isValid) => {
    expect(parsePageUrl(createUrlOfLength(length)).isValid).toBe(isValid);
  });

  test('rejects an address that percent-encoding makes too long', () => {
    expect(parsePageUrl(`${createUrlOfLength(4095)}ü`)).toEqual({
      isValid: false,
      error: 'tooLong',
    });
  });
});

test.each([
  ['https://anna:secret@Hub.test:8123/home', 'hub.test'],
  ['https://hub.test@other.test/', 'other.test'],
  ['https://other.test\\@hub.test/', 'other.test'],
  ['mailto:anna@hub.test', null],
  ['not an address', null],
])('the host name of %s is %s', (url, hostname) => {
  expect(getHostname(url)).toBe(hostname);
});

test('removeCredentials keeps everything but the user name and password', () => {
  expect(removeCredentials('http://anna:secret@hub.test:8123/a?b#c')).toBe(
    'http://hub.test:8123/a?b#c',
  );
});

test('an address that starts with a user name has no scheme', () => {
  expect(parsePageUrl('admin:secret@hub.test')).toEqual({
    isValid: false,
    error: 'missingScheme',
  });
});

test.each([
  ['http://admin:se%40cret@hub.test/', 'http://admin:••••@hub.test/'],
  ['http://hub.test/?to=a:b@c', 'http://hub.test/?to=a:b@c'],
])('maskPassword shows %s as %s', (pageUrl, expected) => {
  expect(maskPassword(pageUrl)).toBe(expected);
});

describe('unmaskPassword', () => {
  const savedUrl = 'http://admin:se%40cret@hub.test/';

  test('restores the password when the path was edited', () => {
    expect(unmaskPassword('http://admin:••••@hub.test/energy', savedUrl)).toBe(
      'http://admin:se%40cret@hub.test/energy',
    );
  });

  test.each([
    'http://admin:••••@other.test/',
    'http://hub.test/?copy=:••••@',
    'http://admin:new@hub.test/',
  ])('leaves %s as it is', input => {
    expect(unmaskPassword(input, savedUrl)).toBe(input);
  });
});
