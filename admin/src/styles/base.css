* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--body);
  font: 15px/22px var(--font-regular);
  font-synthesis: none;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
blockquote,
fieldset,
legend {
  margin: 0;
  padding: 0;
}
ul,
ol {
  list-style: none;
}
fieldset {
  min-width: 0;
  border: 0;
}
h1 {
  color: var(--heading);
  font: 26px/34px var(--font-extraBold);
}
h2 {
  color: var(--heading);
  font: 16px/22px var(--font-bold);
}
h3,
.eyebrow,
thead th {
  color: var(--muted);
  font: 12px/16px var(--font-bold);
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
strong,
dt,
tbody th {
  color: var(--heading);
  font-family: var(--font-semiBold);
}
a {
  color: var(--heading);
  font-family: var(--font-medium);
  text-decoration-color: var(--accent);
  text-underline-offset: 3px;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
button:disabled {
  cursor: default;
}
blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--lime);
  color: var(--heading);
  white-space: pre-wrap;
}
:focus-visible,
label:has(> :is([type='file'], [type='radio']):focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}
.caption {
  color: var(--muted);
  font: 13px/18px var(--font-regular);
}
.muted {
  color: var(--muted);
}
.clamped,
.row-link {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.glyph {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
