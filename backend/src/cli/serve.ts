import { createApp, type App } from '../app';
import type { Config } from '../config';
import type { Engine } from '../database/engine';
import { StartError } from '../startError';

/** Only the engine in use is loaded: the embedded one is a whole PostgreSQL in WebAssembly. */
async function openEngine({ databaseUrl, dataDir }: Config): Promise<Engine> {
  if (!databaseUrl) return (await import('../database/embedded')).openEmbedded(dataDir);
  const engine = (await import('../database/postgres')).openPostgres(databaseUrl);
  await engine.executeSql('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartError(`Could not reach the database at DATABASE_URL: ${error.message || error.code}`);
  });
  return engine;
}

async function listen({ server }: App, { host, port }: Config): Promise<void> {
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new StartError(`Port ${port} is taken. Set PORT to another.`) : error;
  });
}

/** Runs `prepare` before the first request is let in, then serves until the process is told to stop. */
export async function serve(config: Config, prepare?: (app: App) => Promise<void>): Promise<void> {
  const engine = await openEngine(config);
  let app: App | undefined;
  try {
    app = await createApp(config, engine);
    await prepare?.(app);
    await listen(app, config);
  } catch (error) {
    await (app ?? engine).close();
    throw error;
  }
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm passes on the signal that the terminal has already sent, so it can come twice.
    process.on(signal, () => (closing ??= app.close().then(() => process.exit(0))));
  }
}
