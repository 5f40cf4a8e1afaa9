import { isProblem } from '@demilune/core/problems';
import i18n, { t } from 'i18next';

// A problem or an issue may be worded by whichever feature knows most about it.
const fromAnyFeature = (keys, values) => t(keys, { ns: i18n.options.ns, replace: values });

/** What to tell her about a failure. */
export const problemMessage = (error) =>
  isProblem(error)
    ? fromAnyFeature([`problems.${error.kind}`, 'problems.unexpected'], error.details)
    : t('problems.unexpected');

/** What to show beside a field, given a zod issue whose message is a key under `issues`. */
export const issueMessage = (issue) =>
  fromAnyFeature([`issues.${issue.message}`, 'issues.invalid'], {
    unit: '',
    ...issue,
    ...issue.params,
  }).replace(' .', '.');
