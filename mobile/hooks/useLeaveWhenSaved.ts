import { useEffect, useState } from 'react';

/** Leaves a form only after it has rendered as saved, so that it does not ask about unsaved changes. */
export function useLeaveWhenSaved(): { saved: boolean; leave: (navigate: () => void) => void } {
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  useEffect(() => exit?.navigate(), [exit]);
  return { saved: exit !== null, leave: (navigate) => setExit({ navigate }) };
}
