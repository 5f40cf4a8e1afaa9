import { photoName, photosOf } from '@demilune/core/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarkedPhoto } from '@/shared/components/MarkedPhoto';
import { Photo } from '@/shared/components/Photo';
import { Touchable } from '@/shared/components/Touchable';
import { radius } from '@/shared/theme';
import { outlinesOn } from '../outlines';

const RANGE_TO_SHOW = { start: [0, 1], end: [-1] };

/** The photos that a kind of question is about, with the rows that the embedded reader read marked. */
export function ReadPhotos({ scan, kind }) {
  const { t } = useTranslation('labels');
  const navigation = useNavigation();
  return photosOf(scan)
    .slice(...(RANGE_TO_SHOW[kind] ?? []))
    .map((photo) => {
      const outlines = outlinesOn(photo, scan);
      return (
        <Touchable
          key={photoName(photo)}
          label={t('enlargePhoto')}
          onPress={() => navigation.navigate('LabelPhoto', { photo })}
        >
          {outlines.length > 0 ? (
            <MarkedPhoto photo={photo} outlines={outlines} style={styles.photo} />
          ) : (
            <Photo whole photo={photo} style={styles.photo} />
          )}
        </Touchable>
      );
    });
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.7, borderRadius: radius.lg } });
