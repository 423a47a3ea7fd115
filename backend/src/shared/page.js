// The few pages that the backend shows in a browser, in the app's look and under a policy that allows nothing else.
import { createHash } from 'node:crypto';

const STYLE = `
:root{color-scheme:light dark;--ground:#fdfbfd;--surface:#fff;--text:#1e293b;--quiet:#475569;--brand:#7c3aed;--on-brand:#fff;--tint:#f1ebfe;--line:#e2e8f0;--warning:#92400e;--warning-tint:#fef3c7}
@media(prefers-color-scheme:dark){:root{--ground:#0f071a;--surface:#1a1a2e;--text:#f1f5f9;--quiet:#a1afc4;--brand:#a78bfa;--on-brand:#0f071a;--tint:#2a2150;--line:#33334d;--warning:#f1c40f;--warning-tint:#33290a}}
*{box-sizing:border-box}[hidden]{display:none!important}
body{margin:0;background:var(--ground);color:var(--text);font:1rem/1.45 system-ui,-apple-system,"Segoe UI",Roboto,sans-serif}
main{max-width:28rem;margin:auto;padding:32px 16px}
h1{font-size:1.75rem;line-height:1.2;margin:16px 0 8px}h2{font-size:1.125rem;font-weight:600;margin:24px 0 8px}
p{margin:0 0 8px;color:var(--quiet)}small{display:block;font-size:.875rem;font-weight:400;color:var(--quiet)}
label{display:block;font-size:.875rem;font-weight:600;margin-bottom:4px}
input{width:100%;min-width:0;min-height:48px;padding:0 16px;font:inherit;color:inherit;background:var(--surface);border:2px solid var(--quiet);border-radius:16px}
button,.button{display:inline-flex;align-items:center;justify-content:center;min-height:48px;padding:0 24px;font:inherit;font-weight:600;color:var(--brand);background:var(--tint);border:0;border-radius:16px;text-decoration:none;cursor:pointer}
.primary{color:var(--on-brand);background:var(--brand)}:focus-visible{outline:3px solid var(--brand);outline-offset:2px}
.badge{display:inline-block;margin:0;padding:4px 12px;border-radius:32px;font-size:.875rem;font-weight:600;color:var(--warning);background:var(--warning-tint)}
.row{display:flex;gap:8px;margin-bottom:8px}.even>*{flex:1}
.person{width:100%;gap:16px;justify-content:flex-start;margin-bottom:8px;padding:12px 16px;text-align:left;overflow-wrap:anywhere;color:var(--text);background:var(--surface);border:1px solid var(--line);box-shadow:0 4px 16px #8b5cf614}
.person:hover{border-color:var(--brand)}
.initial{flex:none;display:grid;place-items:center;width:44px;height:44px;border-radius:50%;color:var(--brand);background:var(--tint)}
.initial::before{content:attr(data-letter)}
.waiting{padding-top:22vh;text-align:center}.waiting h1{font-size:1.375rem}.waiting .button{margin-top:16px}
.spinner{width:48px;height:48px;margin:auto;border:4px solid var(--tint);border-top-color:var(--brand);border-radius:50%}
@media(prefers-reduced-motion:no-preference){.spinner{animation:turn 1s linear infinite}button:active{transform:scale(.98)}}
@keyframes turn{to{transform:rotate(1turn)}}`;

const allow = (source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** `body` is HTML: pass whatever came from outside through `escapeHtml`. */
export function sendPage(reply, { title, body, script }) {
  const scripting = script ? `; script-src ${allow(script)}; connect-src 'self'` : '';
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header(
      'content-security-policy',
      `default-src 'none'; base-uri 'none'; frame-ancestors 'none'; img-src data:; style-src ${allow(STYLE)}${scripting}`,
    )
    .send(
      `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title><style>${STYLE}</style></head>
<body>${body}${script ? `<script type="module">${script}</script>` : ''}</body></html>`,
    );
}
