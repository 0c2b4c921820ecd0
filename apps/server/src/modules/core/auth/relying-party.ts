import type { Config } from '#platform/config.ts';
import type { ServerDependencies } from '#platform/module.ts';
import type { FastifyInstance } from 'fastify';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** iOS reports the domain as its origin, and Android the hash of the app's signing certificate. */
export function listExpectedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [`https://${getRelyingPartyId(config)}`, ...androidOrigins];
}

/** Serves the files through which iOS and Android allow the app to use this domain's passkeys. */
export function registerAssociationFiles(server: FastifyInstance, { services }: ServerDependencies): void {
  const { APPLICATION_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = services.config;
  const androidStatement = {
    relation: ['delegate_permission/common.get_login_creds', 'delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
  server.get('/.well-known/assetlinks.json', () =>
    ANDROID_CERTIFICATE_FINGERPRINTS.length > 0 ? [androidStatement] : [],
  );
  server.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APPLICATION_ID}`] : [] },
  }));
}
