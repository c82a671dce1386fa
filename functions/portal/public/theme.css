/* The app's theme, under the same names. A deploy can't reach src/, so a test holds the two together. */
:root {
  --colors-groundTop: #0e1528;
  --colors-groundBottom: #050910;
  --colors-raised: #141b2d;
  --colors-graphite: #2b2e36;
  --colors-glass: rgba(255, 255, 255, 0.06);
  --colors-scrim: rgba(2, 4, 9, 0.72);
  --colors-hairline: rgba(255, 255, 255, 0.12);
  --colors-accent: #00e0ff;
  --colors-accentHairline: rgba(0, 224, 255, 0.18);
  --colors-accentWash: rgba(0, 224, 255, 0.1);
  --colors-blue: #4a67ff;
  --colors-text: #ffffff;
  --colors-muted: #9aa3b2;
  --colors-onAccent: #02040a;
  --colors-success: #22c55e;
  --colors-warning: #f59e0b;
  --colors-danger: #f87171;
  --glow-boxShadow: 0 0 16px rgba(0, 224, 255, 0.3);
  --space-xs: 4px;
  --space-md: 12px;
  --space-lg: 16px;
  --space-xl: 24px;
  --radius-field: 12px;
  --radius-button: 16px;
  --radius-card: 18px;
  --radius-round: 999px;
  --size-target: 44px;
  --size-button: 52px;
  --size-column: 480px;
  color-scheme: dark;
}

@font-face {
  font-family: Inter;
  src: url(regular.ttf);
  font-display: swap;
}

@font-face {
  font-family: Inter;
  font-weight: bold;
  src: url(bold.ttf);
  font-display: swap;
}

@font-face {
  font-family: Cinzel;
  font-weight: bold;
  src: url(wordmark.ttf);
  font-display: swap;
}

@font-face {
  font-family: Rajdhani;
  font-weight: bold;
  src: url(numbers.ttf);
  font-display: swap;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

html {
  min-height: 100%;
  color: var(--colors-text);
  background:
    radial-gradient(circle 420px at 30% 0, var(--colors-accentWash), transparent),
    linear-gradient(var(--colors-groundTop), var(--colors-groundBottom)) var(--colors-groundBottom);
}

body {
  max-width: var(--size-column);
  margin: auto;
  padding: var(--space-xl) var(--space-lg);
  font:
    0.9375rem / 1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.25rem;
}

h2,
.tagline {
  color: var(--colors-muted);
  font-size: 0.75rem;
  letter-spacing: 0.15em;
  text-transform: uppercase;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--colors-accent);
}
