import { useEffect, useState } from 'react';
import { ports } from '@/services/ports';
import { reportUnexpected } from '@/shared/overlays';

const LOADING = { offers: null, problem: null };

async function loadOffers() {
  try {
    return { offers: await ports.billing.getOffers(), problem: null };
  } catch (problem) {
    reportUnexpected(problem);
    return { offers: null, problem };
  }
}

/** The store's offers, or the problem in getting them. Both are null while they load. */
export function useOffers() {
  const [loaded, setLoaded] = useState(LOADING);
  useEffect(() => {
    if (loaded === LOADING) loadOffers().then(setLoaded);
  }, [loaded]);
  return { ...loaded, retry: () => setLoaded(LOADING) };
}
