import { create } from 'zustand';

/** The ids of the open dialogs, the front one last. */
export const useDialogs = create<{ ids: string[] }>(() => ({ ids: [] }));

export function trackDialog(id: string): () => void {
  useDialogs.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useDialogs.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
