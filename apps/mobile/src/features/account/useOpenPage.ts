import { useAppRuntime } from '../../runtime/contexts';

export type PagePath = '/terms' | '/privacy' | '/contact';

/** Returns a function that opens one of the server's pages in the browser, in the app's language. */
export function useOpenPage(): (path: PagePath) => void {
  const { adapters, locale } = useAppRuntime();
  return (path) =>
    adapters.externalLinks.openUrl(`${adapters.apiBaseUrl}${path}?language=${locale.getState().language}`);
}
