import { useState } from 'react';

/** Returns a set of ids that starts empty, and a function that adds or removes one. */
export function useIdSet(): [ReadonlySet<string>, (id: string) => void] {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  function toggleId(id: string): void {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return [ids, toggleId];
}
