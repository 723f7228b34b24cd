import { Linking } from 'react-native';

export const APP_SCHEME = 'app://';

/** `app://entry/1` is the path `/entry/1`. A development build's own launch address is not a link. */
export function pathOfLink(url: string | null): string | null {
  if (!url?.startsWith(APP_SCHEME) || url.includes('expo-development-client')) return null;
  return `/${url.slice(APP_SCHEME.length).replace(/^\/+/, '')}`;
}

export async function launchPath(): Promise<string> {
  return pathOfLink(await Linking.getInitialURL()) ?? '/';
}

export function onLink(listener: (path: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    const path = pathOfLink(url);
    if (path) listener(path);
  });
  return () => subscription.remove();
}

/** The address that would open this page in the installed app, when that is worth offering. */
export const appTwinOfLaunch: string | null = null;
