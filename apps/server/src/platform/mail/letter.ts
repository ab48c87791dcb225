export interface Mail {
  to: string;
  subject: string;
  /** The whole message, which is also what an SMS carries. */
  text: string;
  /** Whom it is from, if not the product itself. */
  sender?: string;
  /** Shown large, to be read off or copied. */
  code?: string;
  /** Names the link that ends the text, which then becomes a button. */
  button?: string;
}

const PRODUCT = 'Cloud HR';
const [INK, MUTED, ACCENT] = ['#14211f', '#566562', '#0b6e66'];

// Mail programs drop style sheets, so every style is inline.
const styles = {
  page: `margin:0;padding:24px 12px;background:#f4f6f5;color:${INK};font:15px/22px -apple-system,'Segoe UI',Roboto,Arial,sans-serif`,
  sender: `margin:0 0 12px;color:${ACCENT};font-size:17px;font-weight:700`,
  card: 'padding:24px;background:#ffffff;border:1px solid #dde3e1;border-radius:12px;overflow-wrap:anywhere',
  subject: 'margin:0;font-size:20px;line-height:28px',
  code: 'margin:16px 0 0;padding:16px;background:#e3f3f0;border-radius:8px;font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center',
  button: `display:inline-block;margin-top:20px;padding:11px 20px;background:${ACCENT};border-radius:8px;color:#ffffff;font-weight:600;text-decoration:none`,
  footer: `margin:12px 0 0;color:${MUTED};font-size:13px`,
};

/** Everything passes through this, so nothing that a user typed can become markup. */
const escaped = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function letterOf({ subject, text, sender, code, button }: Mail): string {
  const link = button ? (text.split(/\s/).at(-1) ?? '') : '';
  const words = text.slice(0, text.length - link.length).trim();
  return [
    `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>`,
    `<body style="${styles.page}"><div style="max-width:520px;margin:0 auto">`,
    `<p style="${styles.sender}">${escaped(sender ?? PRODUCT)}</p>`,
    `<div style="${styles.card}"><h1 style="${styles.subject}">${escaped(subject)}</h1>`,
    code && `<p style="${styles.code}">${escaped(code)}</p>`,
    `<p style="margin:12px 0 0">${escaped(words).replaceAll('\n', '<br>')}</p>`,
    button && `<a href="${escaped(link)}" style="${styles.button}">${escaped(button)}</a>`,
    '</div>',
    sender && `<p style="${styles.footer}">${PRODUCT}</p>`,
    '</div></body></html>',
  ].join('\n');
}
