import { useSession } from '@/features/account';
import { storeBilling } from './storeBilling.js';

export const fakeBilling = storeBilling(() => useSession.getState().uid);
