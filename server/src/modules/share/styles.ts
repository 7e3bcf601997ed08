import { Html } from '../../text/html.js';

export const SHARE_STYLES = new Html(`
:root { --pageWidth: 1080px }
main { padding-top: 0 }
a { text-decoration: none }
h1 { font-size: min(36px, 10vw); line-height: 1.17 }
h2 a { color: inherit }
.rule { display: flex; align-items: center; gap: 12px; margin: 32px 0 14px; color: var(--textMuted) }
.rule::after { content: ''; flex: 1; border-top: 1px solid var(--border) }
.picture { display: block; width: 100%; height: auto; aspect-ratio: 3 / 4; object-fit: cover; object-position: top; border-radius: 14px; background: var(--surface) }
svg.picture { padding: 36%; color: var(--textMuted); fill-opacity: 0.35; stroke-opacity: 0.35 }
video.picture:fullscreen { object-fit: contain; object-position: center }
.stats { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(64px, 21%), 1fr)); gap: 16px 8px; margin: 0 }
.stats div { display: grid; grid-row: span 3; grid-template-rows: subgrid; row-gap: 0 }
.stats dt { align-self: end; font: 11px/16px 'Space Mono', monospace; letter-spacing: 1px; text-transform: uppercase; color: var(--textMuted) }
.stats dd { margin: 0; font: 19px/26px 'Serif Display', Georgia, serif }
.stats dd + dd { font: 14px/20px Outfit, system-ui, sans-serif; color: var(--textSecondary) }
.stats .long { grid-column: span 2 }
.panel { padding: 16px; margin: 20px 0 8px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface) }
.profile, .intro { display: grid; gap: 20px 48px }
.profile > *, .intro > * { min-width: 0 }
.bio { max-width: 680px; white-space: pre-line }
.portfolio { display: flex; flex-wrap: wrap; gap: 8px }
.portfolio > * { flex: 1 1 40%; min-width: 0 }
.portfolio > .landscape, .portfolio > :has(.landscape) { flex-basis: 100%; grid-column: span 2 }
.portfolio .landscape, .profile .landscape { aspect-ratio: 3 / 2 }
footer .rule { margin-bottom: 4px }
footer a { display: inline-block; padding: 10px 24px 10px 0 }
.intro { gap: 0 48px; margin: 12px 0 32px }
.intro p:last-child { margin: 0 }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr)); gap: 40px 24px }
.cards article { display: flex; flex-direction: column; min-width: 0 }
.cards .overline { margin: 14px 0 2px }
.cards h2 { margin: 0 0 12px; font-size: 26px; line-height: 32px }
.links { display: flex; gap: 8px; margin-top: auto; padding-top: 4px }
.links .button { min-height: 44px; padding: 0 8px; font-size: 15px }
@media (min-width: 760px) {
  h1 { font-size: 52px; line-height: 58px }
  .profile { grid-template-columns: 1fr 1fr; align-items: center }
  .intro { grid-template-columns: 1fr 260px; align-items: end }
  .portfolio { display: grid; grid-template-columns: repeat(4, 1fr); grid-auto-flow: dense; gap: 12px }
  .portfolio .picture { min-height: 100% }
}
`);
