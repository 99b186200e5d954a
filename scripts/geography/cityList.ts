import { LANGUAGES, normalizeSearchText } from '@table-tennis/contract';
import { encodeCityList, type CityList } from '../../apps/mobile/src/features/geography/cityList';
import type { SourceCity, Sources } from './sources';

// Unicode has no single script for these writing systems.
const COMPOSITE_SCRIPTS: Record<string, string> = { Hans: 'Han', Hant: 'Han', Jpan: 'Han', Kore: 'Hangul' };
const ALPHABET_LANGUAGES = [...LANGUAGES, ...'cs da fi hr hu nb pl pt ro sk sl sv tr vi'.split(' ')];
// Smaller cities have no names in foreign languages, only many transliterations.
const MIN_POPULATION_FOR_EXONYMS = 500_000;
// Marks aliases that were transliterated back from Cyrillic, and the Tagalog for 'city of'.
const UNUSED_ALIAS_PATTERN = /kh|zh|chch|[aeou]j(?![aeiou])|eh[^aeiou]|'(?![a-z])|^Lungsod /i;

function isUsefulAlias(alias: string, city: SourceCity, { language, script = 'Latn' }: Intl.Locale): boolean {
  if (!/\p{Script=Latin}/u.test(alias))
    return new RegExp(`^\\p{Script=${COMPOSITE_SCRIPTS[script] ?? script}}`, 'u').test(alias);

  const canHaveOtherLocalNames = script === 'Latn' && language !== 'en';
  if (!canHaveOtherLocalNames && city.population < MIN_POPULATION_FOR_EXONYMS) return false;
  // Lower-case aliases are machine transliterations, and upper-case ones are airport codes.
  return (
    /^\p{Lu}[\p{Script=Latin}\p{P} ]+$/u.test(alias) &&
    alias !== alias.toUpperCase() &&
    !UNUSED_ALIAS_PATTERN.test(alias)
  );
}

/** Returns one alias for each search key that the city's name does not already cover. */
function selectAliases(city: SourceCity, locale: Intl.Locale, localLetters: string): string[] {
  const nameKey = normalizeSearchText(city.name);
  const aliasByKey = new Map<string, string>();
  for (const alias of city.aliases) {
    const key = normalizeSearchText(alias);
    if (!isUsefulAlias(alias, city, locale) || ` ${key} `.includes(` ${nameKey} `)) continue;
    // GeoNames lists accented spellings after the plain one. München replaces Munchen, but Mílanó does not replace Milano.
    const accentedLetters = Array.from(alias.toLowerCase().replace(/[a-z\p{P} ]/gu, ''));
    const hasOnlyLocalLetters = accentedLetters.every((letter) => localLetters.includes(letter));
    if (hasOnlyLocalLetters || !aliasByKey.has(key)) aliasByKey.set(key, alias);
  }
  return [...aliasByKey.values()];
}

export function buildCityList({ cities, regions, cldr }: Sources): CityList {
  const lettersByLanguage = new Map(
    ALPHABET_LANGUAGES.map((language) => [language, cldr.extractCharacters(language).exemplar.default?.join('')]),
  );
  const regionCodes = new Map(
    regions.map((region) => [`${region.countryCode}.${region.geonamesAdminCode}`, region.code]),
  );
  return encodeCityList(
    cities.map((city) => {
      const locale = new Intl.Locale(`und-${city.countryCode}`).maximize();
      return {
        ...city,
        regionCode: regionCodes.get(`${city.countryCode}.${city.geonamesAdminCode}`) ?? city.countryCode,
        aliases: selectAliases(city, locale, lettersByLanguage.get(locale.language) ?? ''),
      };
    }),
  );
}
