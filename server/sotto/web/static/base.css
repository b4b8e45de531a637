@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Roboto-Bold.ttf');
}

:root {
  --ground: #faf7f3;
  --card: #fff;
  --surface: #f5f0ea;
  --selected: #ede4d8;
  --text: #1a1208;
  --secondary-text: #65584c;
  --border: #e6ded3;
  --control-border: #94877a;
  --accent: #8a5a1e;
  --gold: #e1a566;
  --gold-gradient: linear-gradient(100deg, #d39552, #e1a566 45%, #ecc98a);
  --burgundy: #8a1e3f;
  --night: #0c0a09;
  --error: #b91c1c;
  --error-tint: #fdf0ef;
  --success: #17703f;
  --success-tint: #e9f5ed;
  --warning: #7d4e0f;
  --warning-tint: #fcf1de;
  --radius: 12px;
  --large-radius: 16px;
  --target: 44px;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.5 Roboto,
    system-ui,
    sans-serif;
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
figure {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

img,
video {
  max-width: 100%;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentcolor;
}

.muted,
.hint {
  color: var(--secondary-text);
}

.hint {
  font-size: 0.875rem;
}

.eyebrow {
  color: var(--accent);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}

.stack.tight {
  gap: 8px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.cluster.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 170px), 1fr));
  align-items: start;
  gap: 20px 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: #fff;
  font-size: 1.375rem;
  font-weight: 700;
  text-decoration: none;
}

.centered-page {
  display: grid;
  grid-template-columns: minmax(0, 460px);
  place-content: start center;
  gap: 28px;
  min-height: 100vh;
  padding: clamp(32px, 10vh, 96px) 16px 48px;
  background: radial-gradient(60% 260px at 50% 0, #3a2812, var(--night)) top / 100% 300px no-repeat;
}

.centered-page .brand {
  justify-self: center;
  outline-color: var(--gold);
}

.centered-page > .card {
  padding: clamp(20px, 5vw, 36px);
  box-shadow: 0 16px 48px rgb(26 18 8 / 12%);
}
