/** Lists, posts and tables in both layouts. */
export const CONTENT = `
section, .welcome { margin-top: clamp(36px, 5vw, 60px) }
.columns > * { min-width: 0 }
.section-head { display: flex; align-items: center; justify-content: space-between; gap: 16px; margin-bottom: 14px }
.section-head a { display: flex; flex: none; align-items: center; min-height: 44px; font-size: .9rem; font-weight: 700 }
.page-head .above { margin-bottom: 10px; font-size: .95rem; font-weight: 600 }
.page-body { padding-top: clamp(24px, 4vw, 44px) }
.item-title { line-height: 1.25; text-wrap: pretty }
.item-title a { color: inherit; text-decoration: none }
.item-title a:hover { text-decoration: underline }
.note { color: var(--link); font-size: .875rem; font-weight: 700 }
.tag { display: inline-block; padding: 1px 9px; border-radius: var(--radius); background: var(--tint); color: var(--link); font-size: .75rem; font-weight: 700 }
.empty, .notice { padding: 28px; border: 1px solid var(--rule); border-radius: var(--radius); background: var(--card) }
.empty { color: var(--muted); text-align: center }
.notice > * + * { margin-top: 20px }

.rows > li { display: flex; flex-wrap: wrap; align-items: center; gap: 10px 16px }
.rows > li:has(.date) { align-items: flex-start }
.rows .button { align-self: center }
.grow { flex: 1 1 200px; min-width: 0 }
.date { display: flex; flex: none; flex-direction: column; align-items: center; justify-content: center; width: 60px; height: 64px;
  font-size: .75rem; font-weight: 800; letter-spacing: .08em; line-height: 1.2; text-transform: uppercase }
.date b { font-size: 1.7rem; letter-spacing: 0 }
@media (max-width: 480px) { .rows .button { flex: 1 1 100% } }
.chips { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px }
.page-body > .chips { margin-top: 28px }
.chips a, .pager a { display: flex; align-items: center; min-height: 44px; padding: 4px 16px; border: 1px solid var(--rule);
  border-radius: var(--radius); background: var(--card); font-size: .9rem; font-weight: 700; text-decoration: none }
.chips a:hover, .pager a:hover { border-color: var(--link); background: var(--tint) }
.pager { display: flex; align-items: center; justify-content: center; gap: 20px; margin-top: 36px }

.stories li { position: relative }
.stories .item-title { margin: 4px 0 6px }
.stories .item-title a::after { content: ''; position: absolute; inset: 0 }
.story > p:last-child { font-size: .95rem }
.thumb img { width: 100%; height: 100%; object-fit: cover }

.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 16px }
.cards > div { padding: 24px; border: 1px solid var(--rule); border-radius: var(--radius); background: var(--card) }
.cards .item-title { margin: 2px 0 8px }
.cards a { display: flex; align-items: center; min-height: 44px }
.sponsors ul { display: flex; flex-wrap: wrap; gap: 12px }
.sponsors li { display: flex; flex: 1 1 140px; max-width: 260px }
.sponsors li > * { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; gap: 10px; min-height: 84px; padding: 16px;
  border: 1px solid var(--rule); border-radius: var(--radius); background: var(--card); color: var(--ink); font-size: .95rem; font-weight: 700; line-height: 1.3; text-align: center; text-decoration: none }
.sponsors a:hover { border-color: var(--link) }
.sponsors img { width: 100%; height: 56px; object-fit: contain }

.lead, .prose img { width: auto; height: auto; max-height: 640px; border-radius: var(--radius) }
.lead { margin: 0 auto 32px }
.prose { font-size: 1.08rem; line-height: 1.7 }
.prose > * + *, .prose blockquote > * + * { margin-top: 1em }
.prose :is(h2, h3, h4):not(:first-child) { margin-top: 1.5em }
.prose h2 { font-size: 1.75rem }
.prose :is(ul, ol) { padding-left: 1.4em }
.prose ul { list-style: disc }
.prose ::marker { color: var(--link); font-weight: 700 }
.prose blockquote { padding: 16px 20px; border-left: 4px solid var(--accent); background: var(--tint) }
.prose pre { white-space: pre-wrap }
.prose hr { margin-block: 2em; border: 0; border-top: 1px solid var(--rule) }
table { width: 100%; margin-top: 16px; border-collapse: collapse; background: var(--card); font-variant-numeric: tabular-nums }
th, td { padding: 12px; border-bottom: 1px solid var(--rule); line-height: 1.4; text-align: left }
thead th { background: var(--deep); color: var(--onDeep); font-size: .85rem }
.placings thead th, .place, .score { white-space: nowrap }
.place { width: 1% }
.place b { display: block; min-width: 48px; padding: 8px 4px; border-radius: var(--radius); background: var(--tint); text-align: center }
.winner b { background: var(--accent); color: var(--onAccent) }
.score { font-weight: 700; text-align: right }
`;
