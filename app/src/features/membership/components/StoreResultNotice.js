import { useTranslation } from 'react-i18next';
import { Notice, ProblemNotice } from '@/shared/components/Notice';

/** How her last request to the store ended, where no whole screen says so. */
export function StoreResultNotice({ storeAction: { result: outcome, problem } }) {
  const { t } = useTranslation('membership');
  if (!outcome) return <ProblemNotice problem={problem} />;
  return <Notice role="status" aria-live="polite" text={t(`outcomes.${outcome}`)} />;
}
