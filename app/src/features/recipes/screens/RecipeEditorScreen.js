import { stampOf } from '@demilune/core/dates';
import { draftOf, withPicked } from '@demilune/core/meals';
import { readRecipeText, recipeForm, recipeValues } from '@demilune/core/recipes/own';
import { usePreventRemove } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MealEditor, useDraft, useOwnFoods } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { FormRefusal } from '@/shared/components/FormRefusal';
import { ProblemNotice } from '@/shared/components/Notice';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { confirm, confirmDiscard, saveEdit, showToast } from '@/shared/overlays';
import { log } from '@/storage';
import { RecipeFields } from '../components/RecipeFields';
import { dropUnfinished, keepUnfinished, ownRecipeIn, recipeToWorkOn } from '../unfinishedRecipes';

const addRecipe = (fields) =>
  log.add('recipes', { ...fields, origin: 'own', createdAt: stampOf(Date.now()) });

/**
 * Edits her own `recipe`, or makes her own version of any other. With none it starts a new one, from
 * the `items`, `mealType` and `servings` of a meal if those are given. `unfinishedId` resumes one.
 */
export function RecipeEditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('recipes');
  const [{ id, recipe, isResumed, ...first }] = useState(() => recipeToWorkOn(params));
  const opened = ownRecipeIn({ recipe });
  const [draft, change] = useDraft(() =>
    draftOf({ id, items: first.items, unread: first.unread, type: first.values.mealType }),
  );
  const { items, unread } = draft;
  const [typed, setTyped] = useState(first.typed);
  const ownFoods = useOwnFoods().records;
  const isDone = useRef(false);

  function finish() {
    isDone.current = true;
    dropUnfinished(id);
  }

  const { form, save, problem, edited } = useSchemaForm({
    schema: recipeForm(items),
    values: first.values,
    async onSave(fields) {
      if (unread.length > 0 && !(await confirmWithoutUnread())) return;
      const saved = await (opened
        ? saveEdit('recipes', opened, fields)
        : addRecipe({ id, minutes: recipe?.minutes, ...fields }));
      finish();
      const show = opened ? navigation.popTo : navigation.replace;
      if (navigation.isFocused()) show('Recipe', { recipeId: saved.id, date: saved.date });
      showToast(t(opened ? 'editor.updated' : 'draft.saved'));
    },
  });

  const values = useStore(form.store, (state) => state.values);
  const isUnsaved = isResumed || edited || typed !== '' || items !== first.items;

  useEffect(() => {
    if (isUnsaved && !isDone.current) keepUnfinished({ id, recipe, values, items, unread, typed });
    else dropUnfinished(id);
  }, [isUnsaved, id, recipe, values, items, unread, typed]);

  usePreventRemove(isUnsaved, async ({ data }) => {
    if (!isDone.current && !(await confirmDiscard())) return;
    finish();
    navigation.dispatch(data.action);
  });

  function confirmWithoutUnread() {
    return confirm({
      title: t('editor.unread.title'),
      body: t('editor.unread.body', { phrases: unread.join(', ') }),
      confirmLabel: t('editor.unread.save'),
      cancelLabel: t('discard.cancel'),
    });
  }

  function addTyped() {
    const isNamed = form.getFieldValue('title') !== '';
    const read = readRecipeText(typed, { ownFoods, itemsSoFar: items.length, isNamed });
    change((latest) => withPicked(latest, read, {}));
    const { title, servings, method } = recipeValues(read);
    for (const [name, value] of Object.entries({ title, servings, method }))
      if (value && !form.getFieldValue(name)) form.setFieldValue(name, value);
    setTyped('');
  }

  const footer = typed.trim() ? (
    <Button label={t('editor.add')} onPress={addTyped} />
  ) : (
    <>
      <ProblemNotice problem={problem} />
      <FormRefusal form={form} />
      <Button label={t('draft.save')} disabled={items.length === 0} onPress={save} />
    </>
  );
  return (
    <MealEditor
      draft={draft}
      change={change}
      title={t(opened ? 'editor.editTitle' : 'editor.new')}
      footer={footer}
      renderReview={(onFind) => (
        <RecipeFields
          form={form}
          draft={draft}
          change={change}
          typed={typed}
          onType={setTyped}
          onFind={onFind}
        />
      )}
    />
  );
}
