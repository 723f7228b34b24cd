import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { FONT_FILES } from '../backend/src/documents/pdf/fonts';
import { FONTS_FOLDER } from '../backend/src/paths';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: Record<string, string> };

await build({
  entryPoints: { equestrian: 'backend/src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  splitting: true,
  target: 'node20',
  external: Object.keys(dependencies),
  define: { IS_BUNDLED: 'true' },
  banner: { js: '#!/usr/bin/env node' },
});

rmSync('dist/migrations', { recursive: true, force: true });
cpSync('backend/migrations', 'dist/migrations', { recursive: true });

for (const file of [...Object.values(FONT_FILES), 'LICENSE_FONT'])
  cpSync(join(FONTS_FOLDER, file), join('dist/fonts', file));
