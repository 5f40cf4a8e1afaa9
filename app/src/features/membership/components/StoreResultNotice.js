import { useTranslation } from 'react-i18next';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { useMembership } from '../hooks/useAllowance';
import { isRefusal } from '../purchases';

/** How her last request to the store ended, for as long as her plan agrees with that. */
export function StoreResultNotice({ storeAction: { result, problem } }) {
  const { t } = useTranslation('membership');
  const { subscriber } = useMembership().allowance;
  if (problem) return subscriber && isRefusal(problem) ? null : <ProblemNotice problem={problem} />;
  if (!result || subscriber !== (result === 'restored')) return null;
  return <Notice role="status" aria-live="polite" text={t(`outcomes.${result}`)} />;
}
