import { recipeForm } from '@demilune/core/recipes/own';
import { MEAL_TYPES } from '@demilune/core/records';
import { useStore } from '@tanstack/react-form';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DraftItems } from '@/features/meals';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { FormField } from '@/shared/components/FormField';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { space } from '@/shared/theme';
import { NutritionFacts } from './NutritionFacts';

// Return starts a new line, also in a field that grows.
const LINES = { multiline: true, submitBehavior: 'newline', blurOnSubmit: false };

/** A recipe being written. Its ingredients are the items of `draft`, and `typed` is yet to be added to them. */
export function RecipeFields({ form, draft, change, typed, onType, onFind }) {
  const { t } = useTranslation('recipes');
  const values = useStore(form.store, (state) => state.values);
  const hasItems = draft.items.length > 0;
  const { data: recipe } = recipeForm(draft.items).safeParse({
    ...values,
    title: t('editor.new'),
    method: '',
  });
  return (
    <>
      <FormField
        form={form}
        name="title"
        label={t('editor.name')}
        placeholder={t('editor.namePrompt')}
      />

      <SectionTitle title={t('editor.ingredients')} style={styles.section} />
      <DraftItems draft={draft} change={change} onFind={onFind} />
      <TextField
        {...LINES}
        grows={hasItems}
        labelHidden
        label={t('editor.typeLabel')}
        placeholder={t(hasItems ? 'editor.typeMore' : 'editor.typeExample')}
        hint={!hasItems && t('editor.typeHint')}
        autoCapitalize="none"
        value={typed}
        onChangeText={onType}
      />
      <Row>
        <Chip icon={Search} label={t('editor.search')} onPress={() => onFind()} />
      </Row>

      <SectionTitle title={t('editor.makes')} style={styles.section} />
      <Row align="flex-start">
        <FormField
          form={form}
          name="servings"
          label={t('editor.servings')}
          numeric
          style={styles.half}
        />
        <FormField
          form={form}
          name="cookedGrams"
          label={t('editor.cooked')}
          unit={t('meals:gramUnit')}
          numeric
          style={styles.half}
        />
      </Row>
      <Text variant="small" color="secondary">
        {t('editor.makesHint')}
      </Text>
      {hasItems && recipe && <NutritionFacts recipe={recipe} />}

      <SectionTitle title={t('log.type')} style={styles.section} />
      <FormField
        form={form}
        name="mealType"
        as={ChipChoice}
        label={t('log.type')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`mealTypes.${value}`) }))}
      />
      <FormField
        form={form}
        name="method"
        multiline
        label={t('editor.method')}
        placeholder={t('editor.methodPrompt')}
        style={styles.section}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm }, half: { flex: 1 } });
