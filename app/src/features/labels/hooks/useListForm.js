import { stampOf } from '@demilune/core/dates';
import { TEXT_LIMITS } from '@demilune/core/input';
import { useStore } from '@tanstack/react-form';
import { useDeferredValue, useMemo, useState } from 'react';
import { z } from 'zod';
import { useUnsavedPhoto } from '@/features/camera';
import { newId } from '@/services/ids';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { log } from '@/storage';
import { judgedFields, judgeScan } from '../scans';

const fittingText = z.string().trim().max(TEXT_LIMITS.labelText, { error: 'tooLong', abort: true });

const schema = z.object({
  text: fittingText
    .min(1, { error: 'noListTyped', abort: true })
    .refine((text) => judgeScan({ text }).reading !== 'none', 'notAList'),
  complete: z.boolean(),
});

function judgeDraft({ text, complete }) {
  const { data = '', error } = fittingText.safeParse(text);
  const judged = judgeScan({ text: data, complete });
  const breaksOff = complete && judged.reading === 'partial';
  return { judged, breaksOff, lengthIssue: error?.issues[0] };
}

const saveList = (list, { id, scan, photo }) =>
  scan
    ? log.update('scans', scan, judgedFields(list))
    : log.add('scans', { id, createdAt: stampOf(Date.now()), ...photo, ...judgedFields(list) });

/** The form for a new list or the text of a `scan`, `judged` as she types. `saved` is its record. */
export function useListForm({ scan, photo }) {
  const unsaved = useUnsavedPhoto(photo);
  const [id] = useState(newId);
  const [saved, setSaved] = useState(null);
  // No edit makes a list whole that was not read in full: only her word does.
  const [needsHerWord] = useState(() => Boolean(scan) && judgeScan(scan).reading !== 'complete');
  const { form, ...rest } = useSchemaForm({
    schema,
    values: { text: scan?.text ?? '', complete: !needsHerWord },
    async onSave(list) {
      const record = await saveList(list, { id, scan, photo });
      unsaved.handOver();
      setSaved(record);
    },
  });
  const draft = useDeferredValue(useStore(form.store, (state) => state.values));
  const live = useMemo(() => judgeDraft(draft), [draft]);
  return { form, ...rest, ...live, needsHerWord, saved };
}
