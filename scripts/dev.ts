// The demo server and the app, each reloading as its source changes.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const appPort = Number(process.env.PORT ?? 3000);
const serverPort = appPort + 1;
const origin = `http://localhost:${appPort}`;

const run = (cwd: string, command: string[], env: Record<string, string>): ReturnType<typeof spawn> =>
  spawn(process.execPath, command, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });
const bin = (name: string): string => createRequire(import.meta.url).resolve(name);

const children = [
  run(
    '.',
    [
      bin('tsx/cli'),
      'watch',
      '--clear-screen=false',
      '--tsconfig',
      'backend/tsconfig.json',
      'backend/src/cli/main.ts',
      'demo',
    ],
    {
      PORT: String(serverPort),
      PUBLIC_URL: origin,
    },
  ),
  // metro.config.js passes the server's paths on, so the browser sees one origin as it does in production.
  run('frontend', [bin('expo/bin/cli'), 'start', '--port', String(appPort)], {
    DEV_SERVER_PORT: String(serverPort),
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? origin,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  }),
];

const stop = (): void => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
