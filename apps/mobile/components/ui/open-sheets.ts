import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** From the lowest to the top one. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts a sheet as open while it is mounted, and says whether another lies over it. */
export function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
}

export function useAnySheetOpen(): boolean {
  return useOpenSheets(({ ids }) => ids.length > 0);
}
