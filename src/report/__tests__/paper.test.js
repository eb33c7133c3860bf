import { getContentSize, getPaper } from '../paper';

test.each(['US', 'CA', 'MX'])('uses Letter in %s', countryCode => {
  expect(getPaper(countryCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['GB', 'DE', 'BR', undefined])('uses A4 in %s', countryCode => {
  expect(getPaper(countryCode)).toMatchObject({ width: 595, height: 842 });
});

test('leaves slack between the content and the bottom margin', () => {
  // 7.5 by 10 inches, at 96 pixels an inch.
  const { width, height } = getContentSize(getPaper('US'));
  expect(width).toBe(720);
  expect(height).toBeLessThan(960);
});
