import { isProblem } from '@demilune/core/problems';
import { t } from 'i18next';
import { log } from '@/storage';
import { confirm } from './confirm';

/**
 * An editor's Save: `log.update`, given the copy that the editor `opened`. If another phone has
 * deleted the record since, she is asked whether to keep her edit as a new one; "no" rethrows.
 */
export async function saveEdit(collection, opened, fields) {
  try {
    return await log.update(collection, opened, fields);
  } catch (error) {
    if (!isProblem(error, 'recordDeleted')) throw error;
    const shouldKeep = await confirm({
      title: t('deletedElsewhere.title'),
      body: t('deletedElsewhere.body'),
      confirmLabel: t('deletedElsewhere.keep'),
      cancelLabel: t('deletedElsewhere.drop'),
    });
    if (!shouldKeep) throw error;
    return log.restore(collection, { ...opened, ...fields });
  }
}
