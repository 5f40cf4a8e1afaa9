import { CODE_RULES } from '@demilune/core/accounts';

const TERMS = `It works once, for ${CODE_RULES.minutes} minutes.`;
const IGNORE_NOTICE = 'If you did not ask for it, you can ignore this message.';

const page = (code) => `<!doctype html>
<html lang="en">
<body style="margin:0;padding:32px 16px;background:#F8F5F4;color:#1D1A29;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:380px;margin:auto;padding:32px;background:#FFFFFF;border-radius:20px">
<p style="margin:0">Your Demilune code is</p>
<p style="margin:8px 0 16px;color:#6347D1;font-size:40px;font-weight:800;letter-spacing:6px">${code}</p>
<p style="margin:0;color:#625D73">${TERMS} ${IGNORE_NOTICE}</p>
</div>
</body>
</html>`;

/** The code comes first and beside the word "code", which is how phones find it for autofill. */
export function codeMessage(channel, code) {
  const headline = `${code} is your Demilune code`;
  return channel === 'phone'
    ? { text: `${headline}. ${TERMS}` }
    : { subject: headline, text: `${headline}.\n\n${TERMS} ${IGNORE_NOTICE}`, html: page(code) };
}
