import { useState } from 'react';
import { useToday } from '@/storage';

/** The library's filters. Those by kcal turn off when their chips are hidden with her numbers. */
export function useFilters() {
  const [filters, setFilters] = useState({});
  const countsKcal = useToday((today) => !today.profile.hideNumbers && !today.gentle);
  const { fits, underKcal, ...others } = filters;
  if (!countsKcal && (fits || underKcal)) setFilters(others);
  return { filters, setFilters, countsKcal };
}
