import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openEmbedded } from '../src/database/embedded';
import { apiClient } from './support/client';
import { readyToJudge } from './support/show';
import { POSTGRES_URL } from './support/templateDatabase';

function scratchFolder() {
  const folder = fs.mkdtempSync(join(tmpdir(), 'equestrian-test-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Resolves when the command says that it is running, or else when it exits. */
async function equestrian(command, dataDir, port) {
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    PORT: String(port),
    TSX_TSCONFIG_PATH: 'backend/tsconfig.json',
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/src/cli/main.ts', command], { env });
  const closed = once(child, 'close');
  const kill = (signal) => (child.kill(signal), closed);
  onTestFinished(() => kill('SIGKILL'));
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));
  await Promise.race([once(child.stdout, 'data'), closed]);
  return { kill, errors, exitCode: child.exitCode };
}

describe.skipIf(POSTGRES_URL)('the embedded database', { timeout: 180_000 }, () => {
  it('recovers from a kill during first boot, and flushes every commit to disk', async () => {
    const folder = scratchFolder();
    fs.mkdirSync(join(folder, 'database.new'));
    fs.writeFileSync(join(folder, 'database.new', 'PG_VERSION'), 'half written');
    const engine = await openEmbedded(folder);
    await engine.executeSql('create table marks (mark int)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (let mark = 0; mark < 10; mark++) await engine.executeSql('insert into marks values ($1)', [mark]);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(10);
    await engine.tidy();
    await engine.close();
  });

  it('is used by one server at a time, and keeps an acknowledged sheet through kill -9', async () => {
    const [folder, port] = [scratchFolder(), await freePort()];
    const origin = `http://127.0.0.1:${port}`;
    const first = await equestrian('serve', folder, port);
    const second = equestrian('serve', folder, await freePort());
    const { show, theClass, entries, tablet } = await readyToJudge(origin);
    expect(await second).toMatchObject({ exitCode: 1, errors: expect.stringContaining('Another server is using') });

    expect(await tablet.sync(tablet.upload(entries[0], 7))).toEqual(['saved']);
    await first.kill('SIGKILL');
    const restarted = await equestrian('serve', folder, port);
    expect((await show.results(theClass)).rows[0].percent).toBe(70);
    expect(await restarted.kill('SIGTERM')).toEqual([0, null]);
  });

  it("keeps the demo's data from real use", async () => {
    const [folder, port] = [scratchFolder(), await freePort()];
    const origin = `http://127.0.0.1:${port}`;
    const demo = await equestrian('demo', folder, port);
    const { token } = await apiClient(origin).post('/auth/login', {
      email: 'rider@example.org',
      password: 'demo-password',
    });
    const { items } = await apiClient(origin, token).get('/me/entries');
    expect(items.map(({ result }) => result !== null)).toEqual([true, false]);
    await demo.kill('SIGTERM');
    expect(await equestrian('serve', folder, port)).toMatchObject({
      exitCode: 1,
      errors: expect.stringContaining('belongs to the demo'),
    });
  });
});
