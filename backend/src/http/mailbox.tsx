import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Mail, Mailbox } from '../gateways/mail';

const STYLE = `
  body { margin: 0 auto; max-width: 720px; padding: 20px; background: #F3F7F4; color: #16201A; font: 16px/24px system-ui, sans-serif }
  article { margin: 12px 0; padding: 4px 20px; background: #FFF; border: 1px solid #E2E9E4; border-radius: 16px }
  h2 { margin-bottom: 0; font-size: 18px } a { color: #047857 } p { white-space: pre-line; overflow-wrap: anywhere }`;

function Message({ mail }: { mail: Mail }): VNode {
  const parts = mail.text.split(/(https?:\/\/\S+)/);
  return (
    <article>
      <h2>{mail.subject}</h2>
      <small>To {mail.to}</small>
      <p>{parts.map((part, index) => (index % 2 ? <a href={part}>{part}</a> : part))}</p>
    </article>
  );
}

/** The demo's stand-in for everyone's inbox. */
export function serveMailbox(app: FastifyInstance, mailbox: Mailbox): void {
  app.get('/mailbox.json', { schema: { hide: true } }, () => mailbox.messages);
  app.get('/mailbox', { schema: { hide: true } }, (_request, reply) => {
    const page = (
      <html lang="en-AU">
        <head>
          <title>Demo mailbox</title>
          <meta name="viewport" content="width=device-width" />
          <style>{STYLE}</style>
        </head>
        <body>
          <main>
            <h1>Demo mailbox</h1>
            <p>The demo sends no email. What it would have sent is here, newest first. Reload to see more.</p>
            {mailbox.messages.map((mail) => (
              <Message mail={mail} />
            ))}
          </main>
        </body>
      </html>
    );
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(`<!doctype html>${render(page)}`);
  });
}
