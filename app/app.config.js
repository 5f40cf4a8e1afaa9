// Adds a release's settings to app.json, whose paths are written to hold from dev/ as well.
const REQUIRED = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'FUNCTIONS_URL',
  'SUPPORT_EMAIL',
];

export default function withSettings({ config }) {
  const { env } = process;
  const missing = REQUIRED.filter((name) => !env[name]);
  if (missing.length > 0)
    throw new Error(`Missing settings: ${missing.join(', ')}. app/.env.example explains them.`);

  return {
    ...config,
    extra: {
      ...config.extra,
      firebase: {
        options: {
          apiKey: env.FIREBASE_API_KEY,
          projectId: env.FIREBASE_PROJECT_ID,
          appId: env.FIREBASE_APP_ID,
        },
        functionsUrl: env.FUNCTIONS_URL,
      },
      supportEmail: env.SUPPORT_EMAIL,
      googleClientIds: { ios: env.GOOGLE_IOS_CLIENT_ID, android: env.GOOGLE_ANDROID_CLIENT_ID },
      bugsnag: { apiKey: env.BUGSNAG_API_KEY },
    },
    ios: {
      ...config.ios,
      associatedDomains: env.PASSKEY_DOMAIN ? [`webcredentials:${env.PASSKEY_DOMAIN}`] : undefined,
    },
  };
}
