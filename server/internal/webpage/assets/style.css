/* The tokens are those of the app's theme; see LOOK.md. */
@font-face {
  font-family: Manrope;
  font-weight: 200 800;
  font-display: swap;
  src: url(manrope.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --header: #0a4f9a;
  --on-header: #ffffff;
  --on-header-variant: #c6dcf5;
  --primary: #0b5cb8;
  --on-primary: #ffffff;
  --primary-container: #e7f0fb;
  --background: #f4f7fa;
  --surface: #ffffff;
  --on-surface: #14212e;
  --on-surface-variant: #566575;
  --outline: #7c8a99;
  --outline-variant: #e1e7ee;
  --error: #b3261e;
  --error-container: #fdebe9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0c2f57;
    --on-header-variant: #afc8e6;
    --primary: #7db8ff;
    --on-primary: #06213f;
    --primary-container: #16304d;
    --background: #0f171e;
    --surface: #1a242d;
    --on-surface: #eaf0f6;
    --on-surface-variant: #9dabba;
    --outline: #6b7b8b;
    --outline-variant: #2a3743;
    --error: #ff9a91;
    --error-container: #44201e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    500 0.9375rem/1.4 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 28px 16px 64px;
  border-radius: 0 0 16px 16px;
  background: var(--header);
  color: var(--on-header-variant);
  text-align: center;
}

.brand {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  justify-content: center;
  color: var(--on-header);
  font-size: 1.75rem;
  font-weight: 800;
}

main {
  display: grid;
  gap: 16px;
  width: min(100% - 32px, 420px);
  margin: -40px auto 32px;
  padding: 20px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: var(--surface);
}

h1 {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.35;
}

h1 + p {
  margin-top: -10px;
  color: var(--on-surface-variant);
}

strong {
  color: var(--on-surface);
}

form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
}

label {
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* Safari on iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}

input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.hint,
::placeholder {
  color: var(--on-surface-variant);
}

.field-error {
  color: var(--error);
  font-weight: 700;
}

.alert {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--error-container);
  color: var(--error);
}

a,
button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

:is(a, button):active {
  opacity: 0.7;
}

:is(a, button):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.tonal {
  background: var(--primary-container);
}

nav {
  display: grid;
  gap: 8px;
  margin-top: -8px;
}
