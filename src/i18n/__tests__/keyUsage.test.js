import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../locales/en.json';
import flattenTranslation, { PLURAL_SUFFIX } from './flattenTranslation';

const ENGLISH_KEYS = Object.keys(flattenTranslation(en)).map(key =>
  key.replace(PLURAL_SUFFIX, ''),
);

const SOURCE_TEXT = readdirSync('src', { recursive: true })
  .filter(file => /\.jsx?$/.test(file) && !file.includes('__tests__'))
  .map(file => readFileSync(path.join('src', file), 'utf8'))
  .join('\n');

/** The first capture group of each match of `pattern` in the source files. */
function findInSource(pattern) {
  return Array.from(SOURCE_TEXT.matchAll(pattern), match => match[1]);
}

test('every literal key passed to t() exists in English', () => {
  const keys = findInSource(/\bt\(\s*'([^']+)'/g);

  expect(keys).not.toEqual([]);
  expect(keys.filter(key => !ENGLISH_KEYS.includes(key))).toEqual([]);
});

test('every literal key in a constant, prop or condition exists in English', () => {
  const sections = Object.keys(en).join('|');

  const keys = findInSource(
    new RegExp(`['"]((?:${sections})\\.[\\w.]+)['"]`, 'g'),
  );

  expect(keys).not.toEqual([]);
  expect(keys.filter(key => !ENGLISH_KEYS.includes(key))).toEqual([]);
});

test('every template key passed to t() starts like an English key', () => {
  const isKnownPrefix = prefix =>
    ENGLISH_KEYS.some(key => key.startsWith(prefix));

  const prefixes = findInSource(/\bt\(\s*`([\w.]+)\$\{/g);

  expect(prefixes).not.toEqual([]);
  expect(prefixes.filter(prefix => !isKnownPrefix(prefix))).toEqual([]);
});
