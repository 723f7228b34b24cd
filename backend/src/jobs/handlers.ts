import type { Engine } from '../database/engine';
import type { JobHandlers } from '../gateways/queue';
import { sendAccountEmail } from '../services/accounts/accountEmails';
import type { Context } from '../services/context';
import { deliver } from '../services/notifications/deliveries';
import { removeExpired } from '../services/upkeep';

/** Each is safe to run twice, because a job that was cut short runs again. */
export function jobHandlers(context: Context, engine: Engine): JobHandlers {
  return {
    'account-email': (job) => sendAccountEmail(context, job),
    delivery: (job) => deliver(context, job),
    async upkeep() {
      await removeExpired(context);
      await engine.tidy();
    },
  };
}
