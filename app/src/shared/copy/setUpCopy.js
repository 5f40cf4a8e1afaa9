import { use as plugIn } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { commonCopy } from './common';
import { formatNumber } from './format';

/** Each feature's copy is a namespace. A key that it lacks is looked up in the common copy. */
export function setUpCopy(featureCopy) {
  const en = { common: commonCopy, ...featureCopy };
  const i18n = plugIn(initReactI18next);
  i18n.init({
    lng: 'en',
    resources: { en },
    ns: Object.keys(en),
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React Native draws text as text, so escaping would only garble her words.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('number', (value) => formatNumber(Number(value), 2));
}
