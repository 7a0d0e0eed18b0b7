import { palettes, type Palette } from '@scooter/core';

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');

export const STYLE = `
:root { color-scheme: light dark; ${variables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--text); font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 40rem; margin: 0 auto; padding: 24px 16px 48px; }
h1 { margin: 4px 0 8px; font-size: 2rem; line-height: 1.15; }
h2 { margin: 24px 0 8px; padding-top: 16px; border-top: 1px solid var(--line); font-size: 1.25rem; }
p { margin: 0 0 12px; }
a { display: inline-block; padding: 12px 16px 12px 0; color: var(--brand); }
.brand { margin: 0; color: var(--brand); font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
.muted { color: var(--muted); }
.good { color: var(--good); font-weight: 600; }
[role=alert] { color: var(--danger); font-weight: 600; }
form { margin: 24px 0; }
label { display: block; margin-bottom: 4px; font-weight: 600; }
input, button { width: 100%; min-height: 56px; font: inherit; }
input { margin-bottom: 12px; padding: 0 12px; border: 1px solid var(--muted); border-radius: 4px; background: var(--surface); color: inherit; }
button { border: 0; background: var(--brand); color: var(--onBrand); font-weight: 700; cursor: pointer;
  clip-path: polygon(12px 0, 100% 0, 100% calc(100% - 12px), calc(100% - 12px) 100%, 0 100%, 0 12px); }
button:active { opacity: 0.7; }
button:focus-visible { outline: 2px solid var(--onBrand); outline-offset: -8px; }
`;
