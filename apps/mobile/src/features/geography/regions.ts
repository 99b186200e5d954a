import { LANGUAGES, type Language } from '@table-tennis/contract';
import regionRows from './regions.generated.json';

export type RegionSelection = { countryCode: string; regionCode: string };

/** A country or a region. `allNames` holds its name in each supported language. */
export type Area = { code: string; name: string; allNames: string[] };

function parseRow(row: string, language: Language): Area {
  const [code = '', englishName = '', ...otherNames] = decodeURIComponent(row).split('|');
  const allNames = [englishName, ...otherNames.map((name) => (name === '' ? englishName : name))];
  return { code, name: allNames[LANGUAGES.indexOf(language)] ?? englishName, allNames };
}

function listAreas(isIncluded: (row: string) => boolean, language: Language): Area[] {
  const collator = new Intl.Collator(language);
  return regionRows
    .filter(isIncluded)
    .map((row) => parseRow(row, language))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export function listCountries(language: Language): Area[] {
  return listAreas((row) => /^[A-Z]{2}\|/.test(row), language);
}

export function listRegions(countryCode: string, language: Language): Area[] {
  return listAreas((row) => row.startsWith(`${countryCode}-`), language);
}

/** `code` is a region's or a country's. An unknown code is returned as it is. */
export function getRegionName(code: string, language: Language): string {
  const row = regionRows.find((candidate) => candidate.startsWith(`${code}|`));
  return row === undefined ? code : parseRow(row, language).name;
}

/** Selects a country. The region stays empty, unless the country has none and so is its own region. */
export function getDefaultRegion(countryCode: string | null): RegionSelection {
  if (countryCode === null || !regionRows.some((row) => row.startsWith(`${countryCode}|`)))
    return { countryCode: '', regionCode: '' };
  const hasRegions = regionRows.some((row) => row.startsWith(`${countryCode}-`));
  return { countryCode, regionCode: hasRegions ? '' : countryCode };
}
