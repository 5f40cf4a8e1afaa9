import { suggestChips } from '@demilune/core/recipes/fridge';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { IconButton } from '@/shared/components/IconButton';
import { TextField } from '@/shared/components/TextField';
import { problemMessage } from '@/shared/copy';

const MAX_SUGGESTIONS = 6;
const LAST_NAME = /[^,;]{0,60}$/;

/** The field for ingredients, over completions of the last one or, while it is empty, some staples. */
export function ChipEntry({ entry: { text, problem }, chips, onType, onAdd }) {
  const { t } = useTranslation('recipes');
  const typing = useDeferredValue(text.match(LAST_NAME)[0].trim());
  const offered = useMemo(
    () => (typing ? suggestChips(typing) : t('fridge.staples', { returnObjects: true })),
    [typing, t],
  );
  const suggestions = offered.filter((chip) => !chips.includes(chip)).slice(0, MAX_SUGGESTIONS);

  return (
    <>
      <TextField
        labelHidden
        label={t('fridge.label')}
        placeholder={t('fridge.placeholder')}
        autoCapitalize="none"
        enterKeyHint="done"
        blurOnSubmit={text === ''}
        value={text}
        error={problem && problemMessage(problem)}
        onChangeText={onType}
        onSubmitEditing={() => onAdd()}
        trailing={
          <IconButton
            plain
            icon={Plus}
            color="accent"
            label={t('fridge.add')}
            onPress={() => onAdd()}
            style={styles.add}
          />
        }
      />
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map((chip) => (
            <Chip
              key={chip}
              icon={Plus}
              label={chip}
              aria-label={t('fridge.addOne', { chip })}
              onPress={() => onAdd(text.replace(LAST_NAME, chip))}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: -10 },
});
