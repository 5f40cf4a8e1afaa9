import { createHmac } from 'node:crypto';

const MIN_KEY_LENGTH = 32;

// The phone stops waiting after 20 seconds; nodemailer by itself would wait for minutes.
const SMTP_TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 8000 };

/** Names the fault without quoting the address, which holds a password. */
function checkSmtpUrl(url) {
  if (/^smtps?:\/\/.*[/?#].*@/.test(url))
    throw new Error(
      'The user name or password in the secret SMTP_URL holds "/", "?" or "#". Write those as %2F, %3F and %23.',
    );
  if (!/^smtps?:\/\//.test(url) || !URL.canParse(url))
    throw new Error('The secret SMTP_URL must look like smtps://user:password@mail.example.com.');
}

/** The sign-in port, from its settings. A method whose settings are absent is switched off. */
export function configuredSignIn(settings = process.env) {
  const { MAIL_FROM, SMS_ADDRESS, PASSKEY_DOMAIN, PASSKEY_ORIGINS = '' } = settings;
  const { SMTP_URL, SIGN_IN_KEY = '' } = settings;
  if (SMS_ADDRESS && !(MAIL_FROM && SMS_ADDRESS.includes('{number}')))
    throw new Error('The setting SMS_ADDRESS must contain {number}, and needs MAIL_FROM.');
  // Only the sign-in functions are given the secret.
  if (MAIL_FROM && SMTP_URL) checkSmtpUrl(SMTP_URL);

  return {
    secrets: ['SIGN_IN_KEY', 'SMTP_URL'],
    methods: {
      email: Boolean(MAIL_FROM),
      phone: Boolean(SMS_ADDRESS),
      passkey: Boolean(PASSKEY_DOMAIN),
    },
    // A campus or a mobile network puts many people behind one address.
    hourlyLimitsByCaller: { codes: 30, guesses: 100, challenges: 100 },
    relyingParty: {
      id: PASSKEY_DOMAIN,
      origins: [`https://${PASSKEY_DOMAIN}`, ...(PASSKEY_ORIGINS.match(/[^,\s]+/g) ?? [])],
    },

    /** Keyed, because a plain hash of six digits or of a phone number is quickly reversed. */
    fingerprint(...parts) {
      if (SIGN_IN_KEY.length < MIN_KEY_LENGTH)
        throw new Error(`The secret SIGN_IN_KEY needs ${MIN_KEY_LENGTH} characters or more.`);
      return createHmac('sha256', SIGN_IN_KEY).update(JSON.stringify(parts)).digest('hex');
    },

    async send({ channel, to }, message) {
      const { createTransport } = await import('nodemailer');
      const address = channel === 'phone' ? SMS_ADDRESS.replace('{number}', to.slice(1)) : to;
      const transport = createTransport({ url: SMTP_URL, ...SMTP_TIMEOUTS });
      await transport.sendMail({ from: MAIL_FROM, to: { address }, ...message });
    },
  };
}
