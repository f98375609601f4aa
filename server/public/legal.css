/* The privacy, terms and account deletion pages. Colors match app/src/theme. */

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --navy: #1a2151;
  --lime: #94c23c;
  --page: #f8f9fc;
  --card: #ffffff;
  --inset: #f2f2f7;
  --hairline: #e5e5ea;
  --heading: #1a2151;
  --body: #48484a;
  --muted: #66666b;
  --link: #5c7825;
  --accent: #6c8e2c;
  --control-outline: #8b8b91;
  --highlight: #f5fbea;
  --danger: #d60b00;
  --warning: #92400e;
  --warning-background: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d112b;
    --card: #161b3d;
    --inset: #252c5c;
    --hairline: #2d3672;
    --heading: #f8f9fc;
    --body: #d5d8e8;
    --muted: #a2a4b1;
    --link: #b2ea47;
    --accent: #94c23c;
    --control-outline: #6673c3;
    --highlight: #2a363d;
    --danger: #ff635a;
    --warning: #fde68a;
    --warning-background: #3b2f33;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--body);
  font:
    1rem/1.5 'Bricolage Grotesque',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--link);
  text-underline-offset: 3px;
}
h2,
dt,
strong,
label {
  color: var(--heading);
  font-weight: 700;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.column {
  max-width: 720px;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 20px 68px;
  background: radial-gradient(circle at 90% 0, #354088, transparent 65%) #161b3d;
  color: #d5d8e8;
}
h1 {
  margin-block: clamp(28px, 7vw, 56px) 8px;
  color: #ffffff;
  font-size: clamp(1.75rem, 7vw, 2.75rem);
  line-height: 1.15;
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: #ffffff;
  font-size: 1.25rem;
  font-weight: 700;
}
.brand img {
  width: 44px;
  height: 44px;
  border: 1px solid #354088;
  border-radius: 12px;
  background: var(--navy);
}
nav {
  display: flex;
  width: 100%;
  padding: 4px;
  border-radius: 28px;
  background: #0d112b;
}
nav a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 48px;
  padding-inline: 14px;
  border-radius: 24px;
  color: inherit;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}
nav a:hover {
  color: #ffffff;
}
nav a[aria-current='page'] {
  background: var(--lime);
  color: var(--navy);
}

main {
  display: grid;
  gap: 12px;
  margin-top: -36px;
}
.card {
  padding: clamp(20px, 4vw, 28px);
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
.card > * + * {
  margin-top: 12px;
}
.highlight {
  border-color: var(--accent);
  background: var(--highlight);
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
ul {
  padding-left: 20px;
}
li + li {
  margin-top: 8px;
}
li::marker {
  color: var(--accent);
}
dl {
  border-bottom: 1px solid var(--hairline);
}
dl > div {
  display: grid;
  gap: 2px 16px;
  padding-block: 12px;
  border-top: 1px solid var(--hairline);
}
.warning {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--warning-background);
  color: var(--warning);
  font-size: 0.9375rem;
}
.warning * {
  color: inherit;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding-inline: 14px;
  font: inherit;
}
input {
  border: 1px solid var(--control-outline);
  border-radius: 10px;
  background: var(--card);
  color: var(--heading);
}
input:focus-visible {
  outline-offset: -1px;
}
input[name='code'] {
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.4em;
  text-align: center;
}
input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
[role='alert'] {
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}
button {
  margin-top: 12px;
  border: 0;
  border-radius: 12px;
  background: var(--lime);
  color: var(--navy);
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
.destructive {
  background: #d60b00;
  color: #ffffff;
}
.quiet {
  background: var(--inset);
  color: var(--heading);
}

footer {
  display: grid;
  gap: 6px;
  padding-block: 28px 40px;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}

@media (min-width: 560px) {
  nav {
    width: auto;
  }
  dl > div {
    grid-template-columns: 170px 1fr;
  }
}
