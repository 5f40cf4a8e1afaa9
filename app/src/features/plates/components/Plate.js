import { PLATES } from '@assets/plates/index.generated';
import { drawPlate } from '@demilune/core/plates';
import { Image } from 'expo-image';
import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

const COVER = {
  width: '100%',
  height: '100%',
  preserveAspectRatio: 'xMidYMid slice',
  style: StyleSheet.absoluteFill,
};

/** Fills its parent with a recipe's plate. The library's are files, and hers are drawn here. */
export const Plate = memo(function Plate({ recipe }) {
  const idPrefix = useId();
  if (Object.hasOwn(PLATES, recipe.id)) {
    return (
      <Image
        source={PLATES[recipe.id]()}
        recyclingKey={recipe.id}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return <SvgXml xml={drawPlate(recipe, { idPrefix })} override={COVER} />;
});
