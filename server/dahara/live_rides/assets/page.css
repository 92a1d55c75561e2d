/* The colours, radii and type scale follow the app's src/theme. */
@font-face {
  font-family: Heebo;
  font-weight: 500;
  font-display: swap;
  src: url(../../fonts/Heebo-Medium.ttf);
}
@font-face {
  font-family: Heebo;
  font-weight: 900;
  font-display: swap;
  src: url(../../fonts/Heebo-Black.ttf);
}
:root {
  --accent: #ffb800;
  --heading: #0f172a;
  --secondary: #64748b;
  --border: #e2e8f0;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f8fafc;
  color: #334155;
  font:
    500 0.9375rem/1.45 Heebo,
    system-ui,
    sans-serif;
}
h1,
h2 {
  color: var(--heading);
  font-weight: 900;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1rem;
}
a {
  color: var(--heading);
  font-weight: 900;
  text-decoration: none;
}
a:active {
  opacity: 0.7;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
  padding-inline: max(16px, 50% - 244px);
  border-bottom: 1px solid var(--border);
  background: #fff;
}
header a {
  padding-block: 12px;
  min-width: 44px;
  color: #b45309;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--heading);
  font-size: 1.125rem;
  font-weight: 900;
}
#disconnected {
  padding: 8px 16px;
  background: #1e293b;
  color: #fff;
  text-align: center;
}
main {
  display: grid;
  gap: 12px;
  max-width: 520px;
  margin-inline: auto;
  padding: 16px;
}
.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.badge {
  flex: none;
  padding: 4px 10px;
  border-radius: 4px;
  font-size: 0.8125rem;
  font-weight: 900;
}
.live {
  background: #ecfdf5;
  color: #047857;
}
.stale {
  background: #fffbeb;
  color: #b45309;
}
.overdue {
  background: #fef2f2;
  color: #b91c1c;
}
.notice {
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
}
.notice h2 {
  color: inherit;
}
.calls {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.calls a {
  flex: 1;
  padding: 12px 4px;
  border-radius: 4px;
  background: #b91c1c;
  color: #fff;
  text-align: center;
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
}
.empty {
  padding-bottom: 24px;
  text-align: center;
}
.empty img {
  display: block;
  width: 100%;
  height: auto;
  margin-bottom: 20px;
}
.empty h2 {
  font-size: 1.125rem;
}
.empty p {
  padding: 4px 24px 0;
}
.map {
  display: block;
  background: #f1efe7;
}
.map text {
  fill: #334155;
  font-size: 12px;
  text-anchor: middle;
}
.grid {
  fill: none;
  stroke: #fff;
  stroke-width: 2;
}
.casing,
.track,
.scale {
  fill: none;
  stroke: var(--heading);
  stroke-linecap: round;
  stroke-linejoin: round;
}
.casing {
  stroke-width: 7;
}
.track {
  stroke: var(--accent);
  stroke-width: 4;
}
.scale {
  stroke-width: 1.5;
}
.north {
  fill: var(--heading);
}
.start,
.position {
  fill: #3b82f6;
  stroke: #fff;
  stroke-width: 3;
}
.start {
  fill: #10b981;
}
.halo {
  fill: #3b82f6;
  opacity: 0.2;
}
.coordinates {
  padding: 12px 16px;
}
.coordinates h2 {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
.coordinates p {
  color: var(--heading);
  font-size: 1.5rem;
  font-weight: 900;
  user-select: all;
}
.statistics {
  display: flex;
  padding-block: 12px;
  border-radius: 16px;
  background: #1e293b;
  text-align: center;
}
.statistics div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
  padding-inline: 8px;
}
.statistics div + div {
  border-inline-start: 1px solid #334155;
}
.statistics dt {
  color: #cbd5e1;
  font-size: 0.8125rem;
}
.statistics dd {
  color: var(--accent);
  font-size: 1.25rem;
  font-weight: 900;
}
.button {
  padding: 17px;
  border-radius: 4px;
  background: var(--accent);
  font-size: 1rem;
  text-align: center;
}
.footnote {
  color: var(--secondary);
  font-size: 0.8125rem;
  text-align: center;
}
