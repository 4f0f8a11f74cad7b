import { hashSource, html, Markup } from '../../http/html';
import { STYLE } from './style';
import { TEXTS } from './texts';

// The pages work without it: it only adds the button that shows the password.
const SCRIPT = `
const reveal = document.getElementById('reveal');
if (reveal) {
  const field = document.getElementById('password');
  reveal.hidden = false;
  reveal.onclick = () => {
    const show = field.type === 'password';
    field.type = show ? 'text' : 'password';
    reveal.textContent = show ? '${TEXTS.hide}' : '${TEXTS.show}';
    field.focus();
  };
}`;

const BASE_POLICY = [
  "default-src 'none'",
  `style-src ${hashSource(STYLE)}`,
  `script-src ${hashSource(SCRIPT)}`,
  'img-src data:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Browsers apply `form-action` to the redirect after a form too, so the app must be listed. */
export function pagePolicy(redirectUris: string[]) {
  const targets = redirectUris
    .map((uri) => new URL(uri))
    .map(({ origin, protocol }) => (origin === 'null' ? protocol : origin));
  return `${BASE_POLICY}; form-action 'self' ${targets.join(' ')}`;
}

const LOGO = html`<svg
  viewBox="-50 -52 100 100"
  fill="none"
  stroke-width="8"
  stroke-linecap="round"
  stroke-linejoin="round"
  aria-hidden="true"
>
  <rect x="-50" y="-52" width="100" height="100" rx="26" />
  <path d="M-20.1 22.3A30 30 0 0 1-27.4-12.2" stroke="#4da3ff" />
  <path d="M-20.8-21.6A30 30 0 0 1 20.8-21.6" stroke="#ffb703" />
  <path d="M27.4-12.2A30 30 0 0 1 20.1 22.3" stroke="#34c759" />
  <path d="M3-14-9 3H-1L-3 16 9-1H1Z" fill="#fff" stroke="#fff" stroke-width="2.5" />
</svg>`;

export const page = (title: string, lead: string, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${TEXTS.product}</title>
        <link rel="icon" href="data:," />
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <p class="brand">${LOGO} ${TEXTS.product}</p>
          <h1>${title}</h1>
          <p class="lead">${lead}</p>
          ${content}
        </main>
        ${new Markup(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`.text;

export const noticePage = ({ title, lead }: { title: string; lead: string }, cause: string) =>
  page(title, lead, html`<p class="banner" role="alert">${cause}</p>`);
