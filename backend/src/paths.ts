import { fileURLToPath } from 'node:url';

/** Defined by the server's build, whose files all sit together in dist/. */
declare const IS_BUNDLED: true | undefined;

function locate(bundled: string, inSource: string): string {
  return fileURLToPath(new URL(typeof IS_BUNDLED === 'undefined' ? inSource : bundled, import.meta.url));
}

export const MIGRATIONS_FOLDER = locate('./migrations', '../migrations');
export const WEB_APP_FOLDER = locate('./web', '../../dist/web');
export const FONTS_FOLDER = locate('./fonts', '../../node_modules/@expo-google-fonts/noto-sans');
