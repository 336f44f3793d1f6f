/* Subsets of the app's fonts:
   pyftsubset FONT.ttf --unicodes=20-7E,A0-FF,2013-2026,20B9 --no-hinting --flavor=woff2 */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/Inter-ExtraBold.woff2') format('woff2');
}

:root {
  --navy: #0a3d62;
  --accent: #00b4cc;
  --link: #006b7a;
  --background: #f4f5f7;
  --surface: #fff;
  --border: #e5e7eb;
  --control-border: #868f9c;
  --text: #111827;
  --secondary-text: #5b6472;
  --danger: #be123c;
  --star: #f59e0b;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

li {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--focus-color, var(--navy));
  outline-offset: 2px;
}

main {
  padding: 16px;
}

footer {
  margin-top: auto;
  padding: 16px 16px 24px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  text-align: center;
}

.hero {
  --focus-color: var(--surface);
  padding: 20px 0;
  background:
    radial-gradient(
      circle at calc(100% - 48px) 32px,
      transparent 67px,
      #ffffff14 68px,
      #ffffff14 90px,
      transparent 91px
    ),
    linear-gradient(115deg, var(--navy) 10%, #007c8c);
  background-color: var(--navy);
  color: var(--surface);
}

.column {
  width: 100%;
  max-width: 560px;
  margin-inline: auto;
  padding-inline: 16px;
}

.stack {
  display: grid;
  gap: 12px;
}

.card {
  padding: 16px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 1px 3px #11182714;
}

.centered {
  text-align: center;
}

.secondary,
.caption {
  color: var(--secondary-text);
}

.caption {
  font-size: 0.8125rem;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -0.25em;
}

.avatar,
.logo,
.outcome-icon,
.step-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
  font-size: calc(var(--size) * 0.36);
  font-weight: 600;
}

.logo {
  --size: 44px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--navy);
  font-size: 22px;
}

.identity {
  --size: 52px;
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 0.8125rem;
}

.identity-name {
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.3;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--link) linear-gradient(100deg, #008294, var(--link))
    border-box;
  color: var(--surface);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.button.outlined {
  border-color: #d1d5db;
  background: var(--surface);
  color: var(--navy);
}

a:active,
.button:active,
.button[aria-disabled] {
  opacity: 0.8;
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 24px;
  text-align: center;
  overflow-wrap: anywhere;
}

.outcome-icon {
  --size: 80px;
  margin-bottom: 8px;
}

.tint-teal {
  background: #d6f0f4;
  color: var(--link);
}

.tint-green {
  background: #dcfce7;
  color: #15803d;
}

.tint-amber {
  background: #fef3c7;
  color: #92400e;
}

.tint-red {
  background: #ffe4e6;
  color: var(--danger);
}

.tint-blue {
  background: #dbeafe;
  color: #1d4ed8;
}

.tint-violet {
  background: #ede9fe;
  color: #6d28d9;
}

.tint-gray {
  background: #f3f4f6;
  color: #4b5563;
}

@media (min-width: 960px) {
  main {
    padding-top: 32px;
  }
}
