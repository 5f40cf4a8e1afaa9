import { FAST_HOURS } from '@demilune/core/fasting';
import { useToday } from '@/storage';

/** Whether today's plan times fasts, as 5:2 and gentle mode do not. */
export const useCountsHours = () => useToday(({ plan }) => plan in FAST_HOURS);
