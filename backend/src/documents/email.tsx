import { render } from 'preact-render-to-string';
import type { Mail } from '../gateways/mail';

export interface Letter {
  to: string;
  subject: string;
  body: string;
  linkLabel: string;
  /** The screen that the link opens. */
  path: string;
  /** For someone reading the email on another device. */
  code?: string;
}

const STYLES = {
  page: 'margin:0;padding:24px;background:#F3F7F4;color:#16201A;font:16px/24px system-ui,sans-serif',
  card: 'max-width:520px;margin:auto;padding:24px;background:#FFFFFF;border:1px solid #E2E9E4;border-radius:16px',
  title: 'margin:0;font-size:22px;line-height:28px',
  button:
    'display:inline-block;padding:12px 20px;border-radius:12px;background:#047857;color:#FFFFFF;font-weight:700;text-decoration:none',
  code: 'font:700 22px monospace;letter-spacing:2px',
};

/** Links go by the web address, since some mail services strip app:// links. On a phone that page offers the app. */
export function composeEmail(publicUrl: string, { to, subject, body, linkLabel, path, code }: Letter): Mail {
  const link = publicUrl + path;
  const page = (
    <html lang="en-AU">
      <body style={STYLES.page}>
        <div style={STYLES.card}>
          <h1 style={STYLES.title}>{subject}</h1>
          <p style="white-space:pre-line">{body}</p>
          <p>
            <a href={link} style={STYLES.button}>
              {linkLabel}
            </a>
          </p>
          {code && (
            <p>
              Or type this code in the app: <span style={STYLES.code}>{code}</span>
            </p>
          )}
        </div>
      </body>
    </html>
  );
  const text = [body, `${linkLabel}: ${link}`, code && `Or type this code in the app: ${code}`]
    .filter(Boolean)
    .join('\n\n');
  return { to, subject, text, html: `<!doctype html>${render(page)}` };
}
