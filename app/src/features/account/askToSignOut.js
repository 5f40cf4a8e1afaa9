import { openSheet } from '../../shared/overlays';
import { syncNow } from '../../storage';

export function askToSignOut() {
  // What is unsent gets one more try while she reads the question.
  syncNow();
  openSheet(require('./components/SignOutSheet').SignOutSheet);
}
