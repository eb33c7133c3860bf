import { markup } from '../markup';

test('escapes the special characters of an interpolated value', () => {
  expect(markup`<p>${`<a href="x">&'`}</p>`.text).toBe(
    '<p>&lt;a href=&quot;x&quot;&gt;&amp;&#39;</p>',
  );
});

test('escapes a nested template only once', () => {
  expect(markup`<p>${markup`<b>${'&'}</b>`}</p>`.text).toBe(
    '<p><b>&amp;</b></p>',
  );
});

test('concatenates and escapes the elements of an array', () => {
  expect(markup`${['<', markup`<br>`]}`.text).toBe('&lt;<br>');
});

test('renders 0, but not null, undefined or false', () => {
  expect(markup`${null}${undefined}${false}${0}`.text).toBe('0');
});
