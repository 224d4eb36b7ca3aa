import { resolveApiUrl } from './apiUrl';

describe('in development', () => {
  test.each([
    ['192.168.1.20:8081', 'http://192.168.1.20:4000'],
    ['laptop.local', 'http://laptop.local:4000'],
    ['[fd00::1]:8081', 'http://[fd00::1]:4000'],
    [undefined, 'http://localhost:4000'],
  ])('derives the URL from the Metro host %s', (developmentHostUri, expectedUrl) => {
    expect(resolveApiUrl({ developmentHostUri, isDevelopment: true })).toBe(expectedUrl);
  });

  test('prefers the configured URL', () => {
    const options = { configuredUrl: 'http://api.test', developmentHostUri: 'laptop.local:8081' };
    expect(resolveApiUrl({ ...options, isDevelopment: true })).toBe('http://api.test');
  });

  test('ignores a blank configured URL', () => {
    expect(resolveApiUrl({ configuredUrl: ' ', isDevelopment: true })).toBe(
      'http://localhost:4000'
    );
  });
});

describe('in a release', () => {
  test('accepts an HTTPS URL with surrounding whitespace', () => {
    const configuredUrl = ' https://api.test\n';
    expect(resolveApiUrl({ configuredUrl, isDevelopment: false })).toBe('https://api.test');
  });

  test.each([undefined, '', 'http://api.test', 'api.test', 'https://'])(
    'rejects %p',
    configuredUrl => {
      const options = { configuredUrl, developmentHostUri: 'laptop.local', isDevelopment: false };
      expect(() => resolveApiUrl(options)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
    }
  );
});
