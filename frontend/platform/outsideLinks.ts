import { Linking } from 'react-native';

/** Opens the system's browser, mail or phone app. Any other kind of address is ignored. */
export function openOutside(url: string): void {
  // A tablet has no phone app, and that is not a fault.
  if (/^(https?|mailto|tel|webcal):/i.test(url)) Linking.openURL(url).catch(() => undefined);
}
