import { stampOf } from '@demilune/core/dates';
import { TEXT_LIMITS } from '@demilune/core/input';
import { withoutDoubts } from '@demilune/core/labels';
import { useStore } from '@tanstack/react-form';
import { useDeferredValue, useMemo, useState } from 'react';
import { z } from 'zod';
import { useUnsavedPhoto } from '@/features/camera';
import { newId } from '@/services/ids';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { log } from '@/storage';
import { updateReading } from '../saveReading';
import { judgedFields, judgeScan } from '../scans';

const fittingText = z.string().trim().max(TEXT_LIMITS.labelText, { error: 'tooLong', abort: true });

const schema = z.object({
  text: fittingText
    .min(1, { error: 'noListTyped', abort: true })
    .refine((text) => judgeScan({ text }).reading !== 'none', 'notAList'),
  isChecked: z.boolean(),
});

/** A list that she types is whole. One that was read in part is whole once she says so. */
const listFrom = ({ text, isChecked }, scan) => ({
  text: isChecked ? withoutDoubts(text) : text,
  complete: isChecked || (scan?.complete ?? true),
  outlines: scan?.outlines,
});

function judgeDraft({ text: typed, complete }) {
  const { data: text = '', error } = fittingText.safeParse(typed);
  return { text, judged: judgeScan({ text, complete }), lengthIssue: error?.issues[0] };
}

const saveList = (list, { id, scan, photo }) =>
  scan
    ? updateReading(scan, judgedFields(list))
    : log.add('scans', { id, createdAt: stampOf(Date.now()), ...photo, ...judgedFields(list) });

/** The form for a new list or the text of a `scan`, `judged` as she types. `saved` is its record. */
export function useListForm({ scan, photo }) {
  const unsaved = useUnsavedPhoto(photo);
  const [id] = useState(newId);
  const [saved, setSaved] = useState(null);
  const isInDoubt = Boolean(scan) && (!scan.complete || withoutDoubts(scan.text) !== scan.text);
  const { form, ...rest } = useSchemaForm({
    schema,
    values: { text: scan?.text ?? '', isChecked: false },
    async onSave(values) {
      const record = await saveList(listFrom(values, scan), { id, scan, photo });
      unsaved.handOver();
      setSaved(record);
    },
  });
  const draft = useDeferredValue(useStore(form.store, (state) => state.values));
  const live = useMemo(() => judgeDraft(listFrom(draft, scan)), [draft, scan]);
  return { form, ...rest, ...live, isInDoubt, saved };
}
