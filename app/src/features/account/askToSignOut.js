import { openSheet } from '@/shared/overlays';
import { syncNow } from '@/storage';
import { SignOutSheet } from './components/SignOutSheet';

export function askToSignOut() {
  // What is unsent gets one more try while she reads the question.
  syncNow();
  openSheet(SignOutSheet);
}
