import { program } from 'commander';
import { readConfig } from '../config';
import { withoutParameters } from '../logging';
import { StartError } from '../startError';
import { demoWelcome } from './demo/people';
import { seedDemo } from './demo/seedDemo';
import { serve } from './serve';

program
  .name('equestrian')
  .description('Events, offline dressage judging, results and club websites. Settings are environment variables.');

program
  .command('serve')
  .description('serve the API, the web app and club sites for real use')
  .action(async () => {
    const config = readConfig(process.env, { demo: false });
    await serve(config);
    console.log(`Equestrian is running at ${config.publicUrl}`);
    if (!config.smtpUrl)
      console.log('SMTP_URL is not set, so no email will be sent: no sign-in links, invitations or results.');
  });

program
  .command('demo')
  .description('serve a sample show dated today, on this machine only')
  .action(async () => {
    const config = readConfig(process.env, { demo: true });
    await serve(config, ({ context }) => seedDemo(context));
    console.log(demoWelcome(config));
  });

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : withoutParameters(error));
  process.exit(1);
});
