import { TEXT_LIMITS } from '@demilune/core/input';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/shared/components/TextField';

export function NoteField({ placeholder, value, onChange }) {
  const { t } = useTranslation('meals');
  const [overflowed, setOverflowed] = useState(false);

  function type(note) {
    setOverflowed(note.length > TEXT_LIMITS.note);
    if (note.length <= TEXT_LIMITS.note) onChange(note);
  }

  return (
    <TextField
      label={t('camera.note')}
      labelHidden
      icon={NotebookPen}
      placeholder={placeholder}
      returnKeyType="done"
      value={value}
      onChangeText={type}
      error={overflowed && t('issues.tooLong', { maximum: TEXT_LIMITS.note })}
    />
  );
}
