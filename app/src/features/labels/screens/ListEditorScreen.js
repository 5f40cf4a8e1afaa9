import { GAP } from '@demilune/core/labels';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FormField } from '@/shared/components/FormField';
import { IconTile } from '@/shared/components/IconTile';
import { ListCard } from '@/shared/components/ListRow';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Photo } from '@/shared/components/Photo';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { issueMessage } from '@/shared/copy';
import { confirmDiscard } from '@/shared/overlays';
import { radius, space } from '@/shared/theme';
import { AllergenNote } from '../components/AllergenNote';
import { Answers } from '../components/Answers';
import { Findings } from '../components/Findings';
import { HistoryButton } from '../components/HistoryButton';
import { QuestionCard } from '../components/QuestionCard';
import { Unrecognised } from '../components/Unrecognised';
import { useListForm } from '../hooks/useListForm';
import { VERDICT_LOOKS } from '../looks';
import { hasPhoto, photoOf, verdictOf } from '../scans';

/** Types a new list, beside the `photo` that could not be read if there is one, or corrects a `scan`. */
export function ListEditorScreen({ navigation, route }) {
  const { t } = useTranslation('labels');
  const { scan, photo, fromResult } = route.params;
  const list = useListForm({ scan, photo });
  const { form, judged, saved } = list;
  const shownPhoto = photoOf(scan ?? photo ?? {});
  const summary = judged.verdict || judged.reading === 'foreign' ? judged.summary : null;
  const [question] = judged.questions;

  usePreventRemove(list.edited && !saved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!saved) return;
    if (fromResult) navigation.goBack();
    else navigation.replace('Scan', { scan: saved });
  }, [saved, fromResult, navigation]);

  return (
    <Screen
      title={t(scan ? 'editor.titles.saved' : 'editor.titles.new')}
      action={!scan && <HistoryButton />}
      footer={
        <>
          <ProblemNotice problem={list.problem} />
          <VerdictBar verdict={verdictOf(judged)} onSave={list.save} />
        </>
      }
    >
      <FormField
        form={form}
        name="text"
        label={t('editor.label')}
        placeholder={t('editor.example')}
        hint={t(list.text.includes(GAP) ? 'editor.gapHint' : 'editor.hint')}
        multiline
        rows={6}
        autoFocus={!hasPhoto(shownPhoto) && !scan}
        autoCorrect={false}
        {...(list.lengthIssue && { error: issueMessage(list.lengthIssue) })}
      />
      {question && !list.isInDoubt && (
        <QuestionCard question={question}>
          <Answers
            small
            question={question}
            text={list.text}
            onAnswer={(text) => form.setFieldValue('text', text)}
          />
        </QuestionCard>
      )}
      {list.isInDoubt && (
        <ListCard>
          <FormField
            form={form}
            name="isChecked"
            as={SwitchRow}
            title={t('editor.whole')}
            detail={t('editor.wholeDetail')}
          />
        </ListCard>
      )}
      {hasPhoto(shownPhoto) && (
        <Touchable
          label={t('viewPhoto')}
          onPress={() => navigation.navigate('LabelPhoto', { photo: shownPhoto })}
        >
          <Photo photo={shownPhoto} style={styles.photo} />
        </Touchable>
      )}
      {summary && <Notice color={VERDICT_LOOKS[verdictOf(judged)].color} text={summary} />}
      <Findings findings={judged.findings} />
      <Unrecognised judged={judged} />
      {judged.verdict && <AllergenNote />}
    </Screen>
  );
}

/** Stays above the keyboard, so that she sees the verdict change as she types. */
function VerdictBar({ verdict, onSave }) {
  const { t } = useTranslation('labels');
  const look = VERDICT_LOOKS[verdict];
  return (
    <Card glow={look.color} style={styles.bar}>
      <IconTile {...look} />
      <Stack fill role="status" aria-live="polite">
        <Text variant="strong" maxFontSizeMultiplier={1.4}>
          {t(`verdicts.${verdict}`)}
        </Text>
      </Stack>
      <Button small label={t('actions.save')} onPress={onSave} style={styles.save} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220, borderRadius: radius.lg },
  bar: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  save: { paddingHorizontal: space.lg },
});
