/** The page's frame in both layouts. Each layout sets --display, --radius, --action and --onAction. */
export const FRAME = `
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: 100% }
body { display: flex; flex-direction: column; min-height: 100vh; background: var(--page); color: var(--ink);
  font: 1rem/1.6 'Plus Jakarta Sans', system-ui, sans-serif; word-spacing: .07em; overflow-wrap: anywhere }
main { flex: 1; min-width: 0; padding-bottom: clamp(40px, 7vw, 80px) }
ul { padding: 0; list-style: none }
img, svg { display: block; max-width: 100% }
a { color: var(--link); text-underline-offset: .2em }
:focus-visible { outline: 3px solid var(--ink); outline-offset: 2px; box-shadow: 0 0 0 2px var(--card) }
h1, h2, .club-name, .monogram, .date b { font-family: var(--display); line-height: 1.12 }
h1 { text-wrap: balance }
.wrap { width: 100%; max-width: 1160px; margin-inline: auto; padding-inline: clamp(20px, 4vw, 48px) }
.typed { white-space: pre-line }
.muted { color: var(--muted); font-size: .9rem; font-weight: 400 }
.skip { position: absolute; z-index: 3; top: -100px; left: 12px; padding: 12px 16px; background: var(--card) }
.skip:focus { top: 12px }
.in-app .browser-only { display: none }
.preview a, .preview button { pointer-events: none }

.button { display: inline-flex; align-items: center; justify-content: center; min-height: 46px; padding: 0 24px;
  border: 1px solid #0003; border-radius: var(--radius); background: var(--action); color: var(--onAction);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
.button:hover, .button:active { box-shadow: 0 0 0 3px var(--rule) }

.account { display: flex; flex-wrap: wrap; align-items: center; justify-content: flex-end; gap: 0 18px;
  padding-inline: clamp(20px, 4vw, 48px); background: var(--deep); font-size: .875rem }
.account a, .account .button { display: inline-flex; align-items: center; justify-content: center; min-width: 44px; min-height: 44px;
  padding: 0; border: 0; background: none; box-shadow: none; color: var(--onDeep); font-weight: 600; text-decoration: none }
.account a:hover, .account .button:hover, footer a:hover { text-decoration: underline }
.standing { margin-left: -8px; padding: 0 8px; border: 1px solid; border-radius: var(--radius); color: var(--accentOnDeep); font-size: .75rem; font-weight: 700 }

.masthead { position: relative; display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 12px clamp(20px, 4vw, 48px) }
.identity { display: flex; align-items: center; gap: 12px; min-width: 0; color: inherit; text-decoration: none }
.logo { flex: none; width: auto; max-width: 96px; height: 52px; object-fit: contain }
.monogram { display: grid; flex: none; place-items: center; width: 52px; height: 52px }
.menu { flex: none }
.menu a { display: flex; align-items: center; min-height: 44px; color: inherit; font-weight: 600; text-decoration: none }
.menu > ul { display: none }
.menu summary { display: flex; align-items: center; gap: 9px; min-height: 44px; font-weight: 700; list-style: none; cursor: pointer }
.menu summary::-webkit-details-marker { display: none }
.menu summary::after { content: ''; width: 20px; height: 2px; background: currentColor; box-shadow: 0 -6px, 0 6px }
.menu details ul { position: absolute; z-index: 2; inset: 100% 0 auto; padding: 4px 20px 12px; background: var(--card); color: var(--ink); box-shadow: 0 18px 30px #0003 }
.menu details a { min-height: 50px; border-bottom: 1px solid var(--rule) }
.menu details [aria-current] { color: var(--link); font-weight: 800 }
@media (min-width: 900px) { .menu details { display: none } .menu > ul { display: flex } }

.banner > * { width: 100%; height: 100%; object-fit: cover }

footer { padding-block: 40px; background: var(--deep); color: var(--onDeep); font-size: .9rem }
footer .wrap { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 16px 48px }
footer .club-name { margin-bottom: 8px; font-size: 1.4rem }
footer ul { display: flex; flex-wrap: wrap; align-content: flex-start; gap: 0 24px; max-width: 640px }
footer a { display: flex; align-items: center; min-height: 44px; color: var(--accentOnDeep); font-weight: 600; text-decoration: none }
@media print { .account, .menu, footer, .skip { display: none } }
`;
