import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../config';

/** Serves the files by which iOS and Android let the app open links. A platform without its settings gets none. */
export function registerAppLinkFiles(
  app: FastifyInstance,
  { applicationId, appleTeamId, androidFingerprints }: ServerConfig['appLinks'],
  pathPrefixes: string[],
): void {
  if (applicationId === undefined) return;

  if (appleTeamId !== undefined) {
    const components = pathPrefixes.map((prefix) => ({ '/': `/${prefix}/*` }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components }] },
    }));
  }
  if (androidFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: applicationId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
