import { foodValues } from '@demilune/core/meals';
import { panelForm, valuesOfPanel } from '@demilune/core/panels';
import { useRef, useState } from 'react';
import { saveOwnFood, useShowsKcal } from '@/features/meals';
import { newId } from '@/services/ids';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { nameScanAfter } from '../scanFoods';

/**
 * The form for a pack's food, checked against its `panel` if one was read. `fill(panel)` puts a new
 * reading's figures in it, and `saveFood()` resolves with the stored food unless the form refuses.
 */
export function usePackForm({ panel, scan, barcode }) {
  const options = { hidesKcal: !useShowsKcal() };
  const [id] = useState(newId);
  const saved = useRef({});
  const { form, save, problem } = useSchemaForm({
    schema: panelForm(panel, options),
    values: {
      ...foodValues({ name: scan?.name, barcode, per: '100g' }),
      ...(panel && valuesOfPanel(panel, options)),
    },
    async onSave(fields) {
      const fromScan = scan && { scanId: scan.id, verdict: scan.verdict ?? undefined };
      // Logging may fail once the food is stored, and she may edit it before she tries again.
      const food = await saveOwnFood(
        { ...fields, ...fromScan },
        { id, opened: saved.current.food },
      );
      saved.current = { food, isCurrent: true };
      if (scan) await nameScanAfter(food, scan);
    },
  });

  async function saveFood() {
    saved.current.isCurrent = false;
    await save();
    return saved.current.isCurrent ? saved.current.food : undefined;
  }

  function fill(read) {
    const isSameBasis = form.getFieldValue('per') === read.basis;
    for (const [name, value] of Object.entries(valuesOfPanel(read, options))) {
      const keepsTypedValues = value === '' && isSameBasis && form.getFieldMeta(name)?.isDirty;
      if (!keepsTypedValues) form.setFieldValue(name, value, { dontUpdateMeta: true });
    }
  }
  return { form, problem, fill, saveFood };
}
