import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LanguageSchema } from '@table-tennis/contract';
import { expect, test } from 'vitest';

const WATCH_OS_DIRECTORY = path.join(import.meta.dirname, '../targets/watch');
const WEAR_OS_DIRECTORY = path.join(import.meta.dirname, '../wear/src/main');

function readSources(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(swift|kt|xml)$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}

function collectKeys(text: string, keyPattern: RegExp) {
  return new Set(Array.from(text.matchAll(keyPattern), (match) => match[1]));
}

test.each(LanguageSchema.options)('the watchOS app has exactly the texts that it uses in %s', (language) => {
  const catalog = readFileSync(`${WATCH_OS_DIRECTORY}/${language}.lproj/Localizable.strings`, 'utf8');

  const usedKeys = collectKeys(readSources(`${WATCH_OS_DIRECTORY}/Views`), /"([a-z_]+)[ "]/g);

  expect(collectKeys(catalog, /^"([a-z_]+)/gm)).toEqual(usedKeys);
});

test.each(LanguageSchema.options)('the Wear OS app has exactly the texts that it uses in %s', (language) => {
  const valuesDirectory = language === 'en' ? 'values' : `values-${language}`;
  const catalog = readFileSync(`${WEAR_OS_DIRECTORY}/res/${valuesDirectory}/strings.xml`, 'utf8');

  const usedKeys = collectKeys(readSources(WEAR_OS_DIRECTORY), /(?:R\.string\.|@string\/)(\w+)/g);

  expect(collectKeys(catalog, /name="(\w+)"/g)).toEqual(usedKeys);
});
