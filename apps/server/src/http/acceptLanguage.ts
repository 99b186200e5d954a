import { LANGUAGES, type Language } from '@table-tennis/contract';
import Negotiator from 'negotiator';

/** Returns the supported language that an Accept-Language header prefers, or null if it names none. */
export function findAcceptedLanguage(acceptLanguage: string | undefined): Language | null {
  if (acceptLanguage === undefined || acceptLanguage === '*') return null;
  const preferredLanguage = new Negotiator({ headers: { 'accept-language': acceptLanguage } }).language([...LANGUAGES]);
  return LANGUAGES.find((language) => language === preferredLanguage) ?? null;
}
