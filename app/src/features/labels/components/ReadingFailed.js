import { isProblem } from '@demilune/core/problems';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/services/network';
import { Button } from '@/shared/components/Button';
import { Photo } from '@/shared/components/Photo';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { problemMessage } from '@/shared/copy';
import { radius, space } from '@/shared/theme';

const KINDS = ['primary', 'secondary', 'quiet'];

/**
 * Says why a photo gave no verdict, and offers what to do next, the likeliest to work first. An
 * answer that comes while she looks at this is offered instead.
 */
export function ReadingFailed({ request, onRetry, onShowResult, onRetake, onType }) {
  const { photo, problem, status } = request;
  const { t } = useTranslation('labels');
  const online = useOnline();
  const retry = { icon: RotateCw, label: t('actions.retry'), onPress: onRetry };
  const retake = { icon: Camera, label: t('retake'), onPress: onRetake };
  const type = { icon: Keyboard, label: t('type'), onPress: onType };

  function nextActions() {
    if (status === 'answered') return [{ label: t('failed.showResult'), onPress: onShowResult }];
    if (isProblem(problem, 'noList', 'unreadable', 'notAnImage', 'tooLarge', 'photoMissing'))
      return [retake, type];
    return online ? [retry, type, retake] : [type, retry, retake];
  }

  return (
    <Screen
      title={t('title')}
      contentStyle={styles.content}
      footer={nextActions().map((action, rank) => (
        <Button key={action.label} kind={KINDS[rank]} small={KINDS[rank] === 'quiet'} {...action} />
      ))}
    >
      <Photo whole photo={photo} label={t('labelPhoto')} style={styles.photo} />
      <Stack gap="xs" role="alert" style={styles.words}>
        <Text variant="title" align="center">
          {t([`failed.titles.${problem?.kind ?? status}`, 'failed.titles.other'])}
        </Text>
        {problem && (
          <Text color="secondary" align="center">
            {problemMessage(problem)}
          </Text>
        )}
        {status === 'late' && (
          <Text variant="small" color="secondary" align="center">
            {t('ai:late')}
          </Text>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xs },
  photo: { flexGrow: 1, minHeight: 120, borderRadius: radius.xl },
  words: { padding: space.sm },
});
