import { isProblem } from '@demilune/core/problems';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { ports } from '@/services/ports';
import { problemMessage } from '../copy';

const SHOWN_MS = 6000;

export const useToast = create(() => ({ toast: null }));

/** A short message, with an optional `{ label, onPress }`. */
export function showToast(message, action) {
  useToast.setState({ toast: { message, action, hidesAt: Date.now() + SHOWN_MS } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => useToast.setState({ toast: null });

export const dropToastAction = () => useToast.getState().toast?.action && hideToast();

export const showUndo = (message, undo) =>
  showToast(message, { label: t('actions.undo'), onPress: undo });

/** A Problem is expected and explained; anything else is a fault of ours. */
export function reportUnexpected(error) {
  if (!isProblem(error)) ports.crashReports.report(error);
}

export function showProblem(error) {
  reportUnexpected(error);
  showToast(problemMessage(error));
}
