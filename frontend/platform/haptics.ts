import { selectionAsync } from 'expo-haptics';

/** A device with no motor stays still. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
