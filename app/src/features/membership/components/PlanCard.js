import { membershipStateAt } from '@demilune/core/membership';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useMembership } from '../hooks/useAllowance';
import { formatExpiry } from '../wording';

const BADGE_COLORS = {
  renewing: 'friendly',
  cancelled: 'accent',
  paused: 'accent',
  renewalDue: 'accent',
  grace: 'caution',
  onHold: 'caution',
};

/** Her plan, and when it renews or ends. `art` goes beside its name. */
export function PlanCard({ art, children }) {
  const { t } = useTranslation('membership');
  const { status, now, allowance } = useMembership();
  const { plan, nextPlan, expiresAt } = status?.entitlement ?? {};
  const state = membershipStateAt(status, now);
  const date = expiresAt && formatExpiry(expiresAt);
  // A suspended plan keeps its own name, so that its badge is not read as the free plan's.
  const hasPlan = state in BADGE_COLORS;
  return (
    <Card glow="accent" gap="sm">
      <Row>
        <Stack fill>
          <Text variant="eyebrow">{t('page.yourPlan')}</Text>
          <Row wrap>
            <Text variant="display">{t(hasPlan ? `plans.${plan}` : 'page.free')}</Text>
            {hasPlan && <Badge color={BADGE_COLORS[state]} label={t(`states.${state}.badge`)} />}
          </Row>
        </Stack>
        {art}
      </Row>
      <Text>{t(`states.${state}.line`, { date, limit: allowance.limit })}</Text>
      {state === 'renewing' && nextPlan && (
        <Text color="secondary">{t('page.switches', { plan: t(`plans.${nextPlan}`) })}</Text>
      )}
      {children}
    </Card>
  );
}
