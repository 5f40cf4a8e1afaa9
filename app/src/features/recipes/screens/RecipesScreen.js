import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { Segmented } from '@/shared/components/Segmented';
import { Stack } from '@/shared/components/Stack';
import { TextField } from '@/shared/components/TextField';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { Fridge } from '../components/Fridge';
import { Library } from '../components/Library';
import { UnfinishedRecipe } from '../components/UnfinishedRecipe';

const VIEWS = ['library', 'fridge'];
const MAX_QUERY_LENGTH = 60;

export function RecipesScreen({ navigation }) {
  const { t } = useTranslation('recipes');
  const [view, setView] = useState('library');
  const [query, setQuery] = useState(null);
  const kcal = useToday((today) =>
    today.profile.hideNumbers || today.gentle ? 0 : today.remaining,
  );
  const inLibrary = view === 'library';
  const searching = inLibrary && query !== null;

  return (
    <Screen
      tab
      scrolls={false}
      title={t('title')}
      eyebrow={kcal > 0 ? t('eyebrow.left', { kcal }) : t('eyebrow.plain')}
      action={
        inLibrary && (
          <>
            <IconButton
              icon={searching ? X : Search}
              label={t(searching ? 'search.close' : 'search.open')}
              onPress={() => setQuery(searching ? null : '')}
            />
            <IconButton
              icon={Plus}
              label={t('editor.new')}
              onPress={() => navigation.navigate('RecipeEditor')}
            />
          </>
        )
      }
    >
      <Stack gap="gap" style={styles.controls}>
        {searching ? (
          <TextField
            autoFocus
            labelHidden
            icon={Search}
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        ) : (
          <Segmented
            label={t('views.label')}
            options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
        {inLibrary && !searching && <UnfinishedRecipe />}
      </Stack>
      {inLibrary ? <Library query={query ?? ''} onClearQuery={() => setQuery(null)} /> : <Fridge />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.gap },
});
