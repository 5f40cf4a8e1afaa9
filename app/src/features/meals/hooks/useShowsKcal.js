import { useToday } from '@/storage';

export const useShowsKcal = () => useToday((today) => !today.profile.hideNumbers);
