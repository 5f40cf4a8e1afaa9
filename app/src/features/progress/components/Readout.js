import { Text } from '@/shared/components/Text';

/** The figure over a chart, which follows her finger. */
export const Readout = ({ value, caption }) => (
  <Text variant="small" color="secondary" aria-live="polite">
    <Text variant="heading">{value}</Text>
    {`  ${caption}`}
  </Text>
);
