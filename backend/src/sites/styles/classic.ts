/** A show society's printed schedule: a centred crest, a serif, fine rules and a landscape. */
export const CLASSIC = `
:root { --display: Fraunces, Georgia, serif; --radius: 8px; --action: var(--brand); --onAction: var(--onBrand) }
h1, h2, h3, .club-name { color: var(--deep); font-family: var(--display); font-weight: 600; letter-spacing: -.012em }
footer .club-name { color: inherit }
footer { border-top: 4px solid var(--accent) }
.masthead { border-bottom: 1px solid var(--rule); background: var(--card) }
.identity .club-name { font-size: 1.15rem }
.monogram { border-radius: 50%; background: var(--brand); color: var(--onBrand); font-size: .7rem; font-weight: 700; white-space: nowrap;
  box-shadow: inset 0 0 0 3px var(--brand), inset 0 0 0 4.5px var(--accent) }

.hero { display: flex; flex-direction: column-reverse }
.banner { height: clamp(220px, 27vw, 440px) }
.hero-words { width: min(100% - 40px, 860px); margin: 0 auto; padding-top: clamp(28px, 4vw, 48px); text-align: center }
.hero h1 { font-size: clamp(2.1rem, 5vw, 3.6rem) }
.hero p { margin-top: 12px; color: var(--muted); font-size: clamp(1.05rem, 2vw, 1.25rem); text-wrap: balance }
.hero-words::after, .page-head h1::after { content: ''; display: block; width: 72px; margin: 22px auto 0; border-top: 5px double var(--accent) }
.welcome { max-width: 720px; margin: 28px auto 0; font: 400 clamp(1.08rem, 2vw, 1.25rem)/1.65 var(--display); text-align: center; text-wrap: balance }
.page-head { padding-top: clamp(32px, 6vw, 64px); text-align: center }
.page-head h1 { font-size: clamp(2rem, 4.5vw, 3rem) }
.above { color: var(--muted) }
.narrow, .page-body:not(:has(.cards)) { max-width: 840px }

.section-head { margin-bottom: 0; border-bottom: 2px solid var(--deep) }
.section-head h2 { font-size: 1.6rem }
.section-head + .empty { margin-top: 20px }
.item-title { font-size: 1.25rem }
.rows > li, .stories li { padding-block: 20px; border-bottom: 1px solid var(--rule) }
.date { border: 1px solid var(--rule); border-top: 4px solid var(--brand); border-radius: var(--radius); background: var(--card); color: var(--link) }
.date b { color: var(--deep); font-weight: 600 }
.stories li { display: flex; flex-direction: row-reverse; align-items: flex-start; gap: 20px }
.story { flex: 1; min-width: 0 }
.thumb { flex: none; width: clamp(88px, 26%, 200px); aspect-ratio: 1; overflow: hidden; border-radius: var(--radius) }
.thumb:empty { display: none }
.home .stories li:first-child { flex-direction: column; gap: 14px }
.home .stories li:first-child .thumb { width: 100%; aspect-ratio: 16 / 9 }
.home .stories li:first-child .item-title { font-size: 1.55rem }
.own { max-width: 840px; margin: 32px auto 0; padding: 20px clamp(18px, 3vw, 32px) 4px; border: 1px solid var(--rule); border-radius: var(--radius); background: var(--tint) }
.own .section-head { min-height: 44px }
.own li:last-child { border: 0 }
.sponsors .section-head { justify-content: center; margin-bottom: 20px; border: 0 }
.sponsors ul { justify-content: center }

@media (min-width: 900px) {
  .masthead { flex-direction: column; gap: 8px; padding: 22px 48px 0 }
  .identity { gap: 16px }
  .identity .club-name { font-size: 1.7rem }
  .logo { max-width: 200px; height: 72px }
  .monogram { width: 68px; height: 68px; font-size: .95rem }
  .menu { max-width: 100% }
  .menu > ul { flex-wrap: wrap; justify-content: center; gap: 0 32px }
  .menu a { min-height: 50px; border-block: 3px solid transparent; font-size: .8rem; font-weight: 700; letter-spacing: .1em; text-transform: uppercase }
  .menu a:hover, .menu [aria-current] { border-bottom-color: var(--accent); color: var(--link) }
  .columns { display: flex; justify-content: center; gap: 64px }
  .columns > * { flex: 1; max-width: 744px }
}
`;
