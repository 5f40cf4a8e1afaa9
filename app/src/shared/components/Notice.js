import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { problemMessage } from '../copy';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, useTheme, withAlpha } from '../theme';
import { Button } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A calm line on a tint of colour. `trailing` goes after the text, and children under it. */
export function Notice({
  text,
  icon: Icon = Info,
  color = 'accent',
  trailing,
  children,
  ...props
}) {
  const ink = useTheme().colors[color];
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: withAlpha(ink) }]} {...props}>
      <Row align="flex-start">
        <Icon size={19} color={ink} />
        <Stack fill>
          <Text variant="small">{text}</Text>
        </Stack>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}

/** A small button that stands out from a notice's tint. */
export function NoticeButton(props) {
  const { colors } = useTheme();
  return <Button small kind="secondary" style={{ backgroundColor: colors.card }} {...props} />;
}

/** Explains a failure in place, and draws nothing while there is none. */
export function ProblemNotice({ problem, ...props }) {
  const text = problem && (props.text ?? problemMessage(problem));
  useAnnouncement(text);
  if (!problem) return null;
  return <Notice role="alert" icon={CircleAlert} color="caution" text={text} {...props} />;
}

const styles = StyleSheet.create({ notice: { padding: space.gap, borderRadius: radius.md } });
