import { setBackgroundColorAsync } from 'expo-system-ui';

/** Colours what the system draws around and behind the app. */
export function paintShell({ page }: { scheme: 'light' | 'dark'; page: string; focusRing: string }): void {
  void setBackgroundColorAsync(page);
}

/** An installed app already starts with no network. */
export function prepareOfflineStart(): void {}
