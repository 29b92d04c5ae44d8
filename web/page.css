/* The Latin letters, fractions and arrows of assets/fonts, under the names that the phone gives those faces. */
@font-face {
  font-family: Inter-Regular;
  src: url('./fonts/Inter-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('./fonts/Inter-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('./fonts/Inter-Bold.woff2');
  font-display: swap;
}

:root {
  --page-ground: #f4f6f9;
  --page-text: #0f172a;
  --page-focus: #2563eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page-ground: #0f172a;
    --page-text: #f1f5f9;
    --page-focus: #93c5fd;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* A pull at the top of a list must not reload the page. */
  overscroll-behavior: none;
  background: var(--page-ground);
  color: var(--page-text);
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Drawn inside the control, where a card or a scrolling list cannot clip it. */
body :focus-visible {
  outline: 3px solid var(--page-focus);
  outline-offset: -2px;
}

/* The second, pale ring keeps focus visible on a blue button. */
body :focus-visible:not(input, textarea, select) {
  box-shadow: inset 0 0 0 4px var(--page-ground);
}

.page-notice {
  max-width: 26rem;
  margin: auto;
  padding: 1.5rem;
  font:
    1rem/1.5 Inter-Regular,
    sans-serif;
  text-align: center;
}
.page-notice img {
  display: inline;
}
.page-notice h1 {
  margin: 0.75rem 0 0.5rem;
  font:
    1.5rem/1.25 Inter-Bold,
    sans-serif;
}
