export function getRelyingPartyId(config) {
  return new URL(config.publicUrl).hostname;
}

/** iOS reports the API's domain as the origin, and Android a hash of the app's signing key. */
export function listAllowedOrigins(config) {
  const androidOrigins = config.androidCertFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return [`https://${getRelyingPartyId(config)}`, ...androidOrigins, ...config.passkeyOrigins];
}

export function createAppleAssociation(config) {
  return { webcredentials: { apps: config.appleAppIds } };
}

export function createAndroidAssociation(config) {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.androidPackageName,
        sha256_cert_fingerprints: config.androidCertFingerprints,
      },
    },
  ];
}
