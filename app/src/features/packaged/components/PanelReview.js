import { RANGES, readNumber } from '@demilune/core/input';
import { panelForm } from '@demilune/core/panels';
import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShowsKcal } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { FormRefusal } from '@/shared/components/FormRefusal';
import { IconButton } from '@/shared/components/IconButton';
import { MarkedPhoto } from '@/shared/components/MarkedPhoto';
import { ProblemNotice } from '@/shared/components/Notice';
import { Photo } from '@/shared/components/Photo';
import { Screen } from '@/shared/components/Screen';
import { Touchable } from '@/shared/components/Touchable';
import { radius } from '@/shared/theme';
import { FoodCard } from './FoodCard';
import { HowMuch } from './HowMuch';
import { ReadingNotice } from './ReadingNotice';

/** Her photo, the figures from it or for her to type, and how much she had. */
export function PanelReview({
  form,
  problem,
  reading,
  logLabel,
  onAccept,
  onRetry,
  onRetake,
  onLog,
  onSave,
}) {
  const { t } = useTranslation('packaged');
  const { accepted, request } = reading;
  const panel = accepted?.answer;
  const photo = (accepted ?? request)?.photo;
  const [grams, setGrams] = useState();
  const values = useStore(form.store, (state) => state.values);
  const { data: food } = panelForm(panel, { hidesKcal: !useShowsKcal() }).safeParse({
    ...values,
    name: t('review.title'),
    confirmed: true,
  });

  return (
    <Screen
      title={t('review.title')}
      action={
        <IconButton
          icon={Camera}
          label={t(photo ? 'review.retake' : 'review.addPhoto')}
          onPress={onRetake}
        />
      }
      footer={
        <>
          <ProblemNotice problem={problem} />
          <FormRefusal form={form} />
          <Button label={logLabel} onPress={() => onLog(grams)} />
          <Button small kind="secondary" label={t('onlySave')} onPress={onSave} />
        </>
      }
    >
      {photo && <PanelPhoto photo={photo} panel={panel} />}
      {request && request.id !== accepted?.id && (
        <ReadingNotice
          request={request}
          onAccept={onAccept}
          onRetry={onRetry}
          onRetake={onRetake}
        />
      )}
      <FoodCard key={accepted?.id} form={form} panel={panel} food={food} />
      <HowMuch
        food={food}
        servingGrams={readNumber(values.grams, RANGES.grams).value}
        unit={values.unit}
        grams={grams}
        onChange={setGrams}
      />
    </Screen>
  );
}

function PanelPhoto({ photo, panel }) {
  const { t } = useTranslation('packaged');
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('review.enlarge')}
      onPress={() => navigation.navigate('LabelPhoto', { photo })}
    >
      {panel?.outlines ? (
        <MarkedPhoto
          photo={photo}
          outlines={panel.outlines}
          focus={panel.corners}
          style={styles.photo}
        />
      ) : (
        <Photo whole photo={photo} style={styles.photo} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.7, borderRadius: radius.lg } });
