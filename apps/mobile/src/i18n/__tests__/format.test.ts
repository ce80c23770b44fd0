import { formatDay, formatNumber, formatPercentage } from '../format';
import { getFormatLocale, LANGUAGE_CODES } from '../languages';

function getLocale(language, ...deviceTags: string[]) {
  const deviceLocales = deviceTags.map((tag) => {
    const [languageCode, regionCode = null] = tag.split('-');
    return { languageCode, regionCode };
  });
  return getFormatLocale(language, deviceLocales);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['es', ['es-MX'], '12,345'],
  ['es', ['es-419'], '12,345'],
  ['es', ['es-ES'], '12.345'],
  ['es', ['es'], '12.345'],
  ['es', ['en-GB', 'es-MX'], '12,345'],
  ['en', ['de-DE'], '12.345'],
  ['pt', ['pt-PT'], '12\u00A0345'],
  ['pt', ['en-US'], '12.345'],
])('%s on a device in %j formats 12345 as %s', (language, deviceTags, expected) => {
  expect(formatNumber(getLocale(language, ...deviceTags), 12_345)).toBe(expected);
});

test.each([
  ['en', 'en-GB', '9 Jan 2027'],
  ['en', 'en-US', 'Jan 9, 2027'],
  ['de', 'de-AT', '9. Jän. 2027'],
  ['ar', 'ar-SA', '9 يناير 2027'],
  ['en', 'th-TH', 'Jan 9, 2027'],
])('%s on a device in %s formats a date as %s', (language, deviceTag, expected) => {
  expect(formatDay(getLocale(language, deviceTag), '2027-01-09', 'full')).toBe(expected);
});

test.each(LANGUAGE_CODES)('%s has Western digits in Egypt', (language) => {
  expect(formatNumber(getLocale(language, 'ar-EG'), 907)).toBe('907');
});

test('digits are Western even if Intl ignores the numbering system extension', () => {
  expect(formatNumber('ar-EG', 1_234_567_890.5)).toBe('1,234,567,890.5');
  expect(formatPercentage('ar-EG', 70)).toMatch(/^70%/);
  expect(formatDay('ar-EG', '2027-01-09', 'full')).toBe('9 يناير 2027');
});

test.each([-0, -0.0004])('the number %d has no minus sign', (value) => {
  expect(formatNumber('en', value)).toBe('0');
});

test('a percentage that rounds to zero has no minus sign', () => {
  expect(formatPercentage('en', -0.4)).toBe('0%');
});

test.each([
  ['en-IE', 'Europe/London'],
  ['en-NZ', 'America/Los_Angeles'],
])('a date in %s is unchanged if its formatter was created in %s', (locale, timeZone) => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { timeZone, ...options }));
  expect(formatDay(locale, '2027-01-09', 'dayAndMonth')).toBe('9 Jan');
});
