import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { inBatches } from '../../database/queries';
import { deliveries } from '../../database/schema/notifications';
import { composeEmail, type Letter } from '../../documents/email';
import type { Jobs } from '../../gateways/queue';
import { enqueue, type Context, type Work } from '../context';

export async function queueEmails(work: Work, letters: Omit<Letter, 'code'>[]): Promise<void> {
  if (!work.mailer) return;
  const rows = letters.map((letter) => ({ ...letter, id: randomUUID() }));
  await inBatches(rows, (batch) => work.db.insert(deliveries).values(batch));
  await enqueue(
    work,
    'delivery',
    rows.map(({ id }) => ({ deliveryId: id })),
  );
}

export async function deliver({ db, mailer, config }: Context, { deliveryId }: Jobs['delivery']): Promise<void> {
  const stillQueued = and(eq(deliveries.id, deliveryId), eq(deliveries.status, 'queued'));
  const [delivery] = await db.select().from(deliveries).where(stillQueued);
  if (!delivery) return;
  if (!mailer) throw new Error('An email is waiting, but SMTP_URL is not set.');
  const status = await mailer.send(composeEmail(config.publicUrl, delivery));
  await db.update(deliveries).set({ status }).where(stillQueued);
}
