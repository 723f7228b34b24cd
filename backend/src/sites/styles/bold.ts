/** A team's fixture board: a dark rail down the side, tall capitals, square blocks of colour and picture tiles. */
export const BOLD = `
:root { --display: 'Barlow Condensed', 'Arial Narrow', sans-serif; --radius: 0; --action: var(--accent); --onAction: var(--onAccent) }
h1, h2, .club-name, .item-title, .button, .menu a { font-family: var(--display); font-weight: 700; letter-spacing: .01em; text-transform: uppercase }
h1 { line-height: .95 }
.button { font-size: 1.3rem; letter-spacing: .05em }
.account .button { font: inherit; font-weight: 600; letter-spacing: 0; text-transform: none }
header { display: flex; flex-direction: column; background: var(--deep); color: var(--onDeep) }
.account { border-bottom: 1px solid #fff3 }
.identity .club-name { font-size: 1.4rem; line-height: 1 }
.monogram { background: var(--accent); color: var(--onAccent); font-size: 1.3rem; font-weight: 700; white-space: nowrap }
.logo { padding: 4px; background: var(--card) }
.menu a { font-size: 1.35rem; letter-spacing: .04em; line-height: 1.1 }

.hero, .page-head { background: var(--brand); color: var(--onBrand) }
.hero { display: grid }
.hero-words { align-self: center; min-width: 0; padding: clamp(32px, 5vw, 64px) clamp(20px, 4vw, 48px) }
.hero h1 { font-size: clamp(3rem, 5.6vw, 5.6rem) }
.hero p { max-width: 30em; margin-top: 16px; font-size: 1.15rem; font-weight: 600; line-height: 1.4; text-wrap: balance }
.banner { position: relative; min-height: 230px }
.banner > * { position: absolute }
.page-head { padding-block: clamp(32px, 5vw, 60px); border-bottom: 8px solid var(--accent) }
.page-head h1 { font-size: clamp(2.6rem, 6vw, 4.5rem) }
.wrap { max-width: 1280px; margin-inline: 0 }
.narrow { max-width: 860px }
.lead { margin-inline: 0 }
.welcome { max-width: 780px; padding-left: 20px; border-left: 8px solid var(--accent); font-size: clamp(1.05rem, 2vw, 1.2rem); font-weight: 500 }

.section-head h2 { font-size: clamp(2rem, 4vw, 2.6rem) }
.item-title { font-size: 1.6rem; line-height: 1.05 }
.rows { display: grid; gap: 8px }
.rows > li { padding: 16px; background: var(--card); box-shadow: 0 0 0 1px var(--rule) }
.rows .grow { align-self: center }
.rows .item-title { margin-bottom: 4px }
.date { width: 72px; height: 76px; background: var(--deep); color: var(--accentOnDeep) }
.date b { color: var(--onDeep); font-size: 2.5rem; line-height: 1 }
.own .rows > li { border-left: 8px solid var(--brand) }
.stories { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 220px), 1fr)); gap: 16px }
.stories li { background: var(--card); box-shadow: 0 0 0 1px var(--rule) }
.story { padding: 16px 18px 22px }
.thumb { aspect-ratio: 3 / 2; overflow: hidden }
.thumb:empty { background: linear-gradient(115deg, var(--brand) 46%, var(--accent) 0 58%, var(--brand) 0 62%, var(--deep) 0) }
.stories li:nth-child(even) .thumb:empty { background: linear-gradient(115deg, var(--deep) 30%, var(--accent) 0 42%, var(--deep) 0 46%, var(--brand) 0) }
.sponsors ul { display: grid; grid-template-columns: repeat(auto-fill, minmax(clamp(140px, 16vw, 220px), 1fr)) }
.sponsors li { max-width: none }
.cards > div { border-top: 6px solid var(--brand) }
@media (max-width: 560px) { .thumb:empty { height: 14px; aspect-ratio: auto } }

@media (min-width: 700px) {
  .hero { grid-template-columns: 1fr 1fr; min-height: clamp(250px, 27vw, 440px) }
  .hero-words { padding-block: 32px; padding-right: 8px }
  .banner img { clip-path: polygon(0 0, 100% 0, 100% 100%, 0 100%, 14% 50%) }
}
@media (min-width: 900px) {
  body { border-left: 250px solid var(--deep) }
  header { position: fixed; inset: 0 auto 0 0; width: 250px; overflow-y: auto }
  .masthead { flex: 1; flex-direction: column; align-items: stretch; justify-content: flex-start; gap: 28px; padding: 32px 0 16px }
  .identity { flex-direction: column; align-items: flex-start; gap: 16px; padding-inline: 28px }
  .identity .club-name { font-size: 1.9rem }
  .logo { max-width: 100%; height: 84px }
  .monogram { width: 72px; height: 72px; font-size: 1.85rem }
  .menu > ul { flex-direction: column }
  .menu a { padding: 6px 22px; border-left: 6px solid transparent; outline-offset: -3px }
  .menu a:hover, .menu [aria-current] { border-color: var(--accentOnDeep); color: var(--accentOnDeep) }
  .account { order: 1; justify-content: flex-start; padding: 8px 28px; border-top: 1px solid #fff3; border-bottom: 0 }
  .account a { justify-content: flex-start }
  footer { border-left: 1px solid #fff3 }
}
`;
