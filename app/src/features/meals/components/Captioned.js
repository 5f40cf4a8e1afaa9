import { Text } from '@/shared/components/Text';

/** A small figure after the word for it: "Eaten 450". */
export const Captioned = ({ caption, value, after }) => (
  <Text variant="small" color="secondary">
    {caption} <Text variant="smallStrong">{value}</Text>
    {after && ` ${after}`}
  </Text>
);
