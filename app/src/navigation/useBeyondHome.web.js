import { useEffect, useState } from 'react';

/** Undefined until it has been fetched. A failure goes to the error boundary, which offers a retry. */
export function useBeyondHome() {
  const [{ beyondHome, error }, settle] = useState({});
  useEffect(() => {
    import('./beyondHome').then(
      (fetched) => settle({ beyondHome: fetched }),
      (failure) => settle({ error: failure }),
    );
  }, []);
  if (error) throw error;
  return beyondHome;
}
