import { t } from 'i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { openSheet } from './sheets';

/** Asks `{ title, body, confirmLabel, cancelLabel? }` in a sheet, and resolves with her yes or no. */
export const confirm = async (question) => Boolean(await openSheet(ConfirmSheet, question));

export const confirmDiscard = () =>
  confirm({
    title: t('discard.title'),
    body: t('discard.body'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
  });
