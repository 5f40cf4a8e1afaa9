import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { reportUnexpected } from '../overlays';

/**
 * A form checked by a zod `schema`, first on saving and then as she types. `onSave` is given the
 * parsed values and the typed ones; what it throws becomes `problem`, and what she typed stays.
 * With `followsValues`, it takes on new `values` until she changes a field.
 */
export function useSchemaForm({ schema, values, followsValues, onSave }) {
  const [firstValues] = useState(values);
  const [problem, setProblem] = useState(null);
  const pendingSave = useRef(null);
  const form = useForm({
    defaultValues: followsValues ? values : firstValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSave(schema.parse(value), value),
  });
  const edited = useStore(form.store, (state) => !state.isDefaultValue);

  async function submit() {
    setProblem(null);
    try {
      await form.handleSubmit();
    } catch (error) {
      reportUnexpected(error);
      setProblem(error);
    }
    pendingSave.current = null;
  }

  // The keyboard's Done key and the button may both ask, and only one save may follow.
  const save = () => (pendingSave.current ??= submit());
  return { form, save, problem, edited };
}
