import * as z from 'zod';
import { requireFound } from '../../errors.js';

const appleAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ '/': z.string() })) }),
    ),
  }),
});

const androidAssociationSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

function getAppleAssociation({ appId, appleTeamId }) {
  requireFound(appleTeamId);
  const appDetails = { appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/l/*' }] };
  return { applinks: { details: [appDetails] } };
}

function getAndroidAssociation({ appId, androidCertFingerprints }) {
  requireFound(androidCertFingerprints[0]);
  const target = {
    namespace: 'android_app',
    package_name: appId,
    sha256_cert_fingerprints: androidCertFingerprints.map((fingerprint) =>
      fingerprint.toUpperCase(),
    ),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Each file is 404 until the operator configures that platform's signing identity. */
export function registerAssociationRoutes(app, { config }) {
  app.get('/.well-known/apple-app-site-association', {
    config: { access: 'public' },
    schema: {
      summary: 'Let iOS open /l/ links in the app',
      response: { 200: appleAssociationSchema },
    },
    handler: () => getAppleAssociation(config),
  });

  app.get('/.well-known/assetlinks.json', {
    config: { access: 'public' },
    schema: {
      summary: 'Let Android open /l/ links in the app',
      response: { 200: androidAssociationSchema },
    },
    handler: () => getAndroidAssociation(config),
  });
}
