/** The app's look; the colours are those of LOOK.md. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #f9f9f9; --card: #ffffff; --well: #f2f2f2; --ink: #1a1a1c; --muted: #66656a;
  --primary: #1e7a35; --on-primary: #ffffff; --danger: #b22921; --danger-tint: #ffebe9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f1012; --card: #1b1c1f; --well: #27282c; --ink: #f4f4f5; --muted: #a6a6ad;
    --primary: #4cd471; --on-primary: #0b2112; --danger: #ff8f87; --danger-tint: #3a1917;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page); color: var(--ink); overflow-wrap: anywhere;
  font: 1rem/1.4 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
main { max-width: 440px; margin: 0 auto; padding: clamp(24px, 7vh, 96px) 20px 32px; }
.brand { display: flex; align-items: center; gap: 12px; font-weight: 700; margin-bottom: 28px; }
.brand svg { width: 44px; height: 44px; flex: none; }
.brand rect { fill: #1a1a1c; stroke: var(--well); stroke-width: 2; }
h1 { font-size: 1.875rem; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
.lead { color: var(--muted); margin: 8px 0 24px; }
.card {
  display: grid; gap: 16px; padding: 18px; border-radius: 24px; background: var(--card);
  box-shadow: 0 2px 12px rgb(0 0 0 / 4%);
}
label { display: block; margin-bottom: 6px; font-size: 0.875rem; font-weight: 600; }
.well {
  display: flex; border-radius: 14px; background: var(--well); outline: 2px solid transparent;
  outline-offset: -2px;
}
.well:focus-within { outline-color: var(--primary); }
.well.invalid { outline-color: var(--danger); }
input {
  flex: 1; width: 0; min-height: 50px; padding: 0 14px; border: 0; border-radius: 14px;
  outline: 0; background: none; color: inherit; font: inherit;
}
button { border: 0; border-radius: 14px; font: inherit; font-weight: 700; cursor: pointer; }
button:active, a:active { opacity: 0.6; }
button:focus-visible, a:focus-visible { outline: 2px solid var(--ink); outline-offset: 2px; }
#reveal { padding: 0 14px; background: none; color: var(--primary); font-size: 0.875rem; }
.submit { min-height: 52px; margin-top: 4px; background: var(--primary); color: var(--on-primary); }
.note { margin-top: 6px; font-size: 0.8125rem; color: var(--muted); }
.note.invalid { color: var(--danger); font-weight: 600; }
.banner {
  padding: 12px 14px; border-radius: 14px; background: var(--danger-tint); color: var(--danger);
  font-size: 0.9375rem; font-weight: 600;
}
.other { margin-top: 12px; text-align: center; color: var(--muted); }
a { display: inline-block; padding: 12px 4px; color: var(--primary); font-weight: 700; text-decoration: none; }
.footnote { padding: 0 16px; text-align: center; }
`;
