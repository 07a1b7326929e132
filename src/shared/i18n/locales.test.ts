import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { i18n } from './i18n';
import en from './locales/en';
import hi from './locales/hi';

interface Contract {
  components: { schemas: Record<'ErrorCode' | 'FieldErrorCode', { enum: string[] }> };
}

const { schemas } = (parse(readFileSync('server/api/openapi.yaml', 'utf8')) as Contract).components;

function flattenTexts(value: object | string, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}/${name}`));
}

function listPlaceholdersByKey(texts: object): Record<string, string[]> {
  const listPlaceholders = (text: string) => [...new Set(text.match(/{{[^}]+}}/g))].sort();
  return Object.fromEntries(
    flattenTexts(texts)
      // A singular form can spell out its count in one language only.
      .map(([key, text]) => [
        key,
        listPlaceholders(key.endsWith('_one') ? text.replace('{{count}}', '') : text),
      ]),
  );
}

test('English and Hindi have the same keys and placeholders', () => {
  expect(listPlaceholdersByKey(hi)).toEqual(listPlaceholdersByKey(en));
});

test('Hindi uses the singular form for a count of zero', () => {
  expect(i18n.services.pluralResolver.getSuffix('hi', 0)).toBe('_one');
});

describe.each([
  ['English', en],
  ['Hindi', hi],
])('%s', (_name, texts) => {
  test('has no empty text', () => {
    expect(flattenTexts(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('translates every error code of the contract', () => {
    expect(schemas.ErrorCode.enum.filter((code) => !(code in texts.errors.codes))).toEqual([]);
  });

  test('translates every field error code of the contract', () => {
    expect(schemas.FieldErrorCode.enum.filter((code) => !(code in texts.errors.fields))).toEqual([]);
  });
});
