/* The colour variables are set in main.tsx. Every length is in rem, which scales with the display:
   at least 40 × 22.5 rem fit sideways, and 22.5 × 41 rem upright. */
html {
  height: 100%;
  font-size: min(100vw / 40, 100vh / 22.5);
  color-scheme: dark;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

@media (orientation: portrait) {
  html {
    font-size: min(100vw / 22.5, 100vh / 41);
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body,
#root {
  height: 100%;
  overflow: hidden;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    600 1rem/1.15 'Barlow Condensed',
    Inter,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

main {
  position: relative;
  flex: 1;
  min-height: 0;
}

ol,
ul {
  list-style: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  touch-action: manipulation;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

button:enabled {
  cursor: pointer;
}

button:enabled:active {
  opacity: 0.85;
}

[data-side='A'] {
  background: var(--sideA);
  color: var(--onSide);
}

[data-side='B'] {
  background: var(--sideB);
  color: var(--onSide);
}

.overline {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  color: var(--onHeroMuted);
  font:
    500 0.7rem/1.4 Inter,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.button {
  min-height: max(44px, 2.2rem);
  padding: 0 0.7rem;
  border-radius: 0.6rem;
  background: var(--surfaceSelected);
  font-size: 1.15rem;
}

.button.accent {
  background: var(--accent);
  color: var(--onAccent);
}

.button:disabled {
  opacity: 0.5;
}

.connection-banner {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 2rem;
  overflow: hidden;
  background: var(--warning);
  color: var(--onAccent);
  font-size: 1.3rem;
  /* Hidden at first, so that a page load or a quick reconnect does not flash it. */
  animation: expand-banner 0.2s 1.5s backwards;
}

.connection-banner:only-child {
  height: 100%;
  background: var(--poster);
  color: var(--onHeroMuted);
  font-size: 2rem;
}

@keyframes expand-banner {
  from {
    height: 0;
  }
}

.full-screen-button {
  position: absolute;
  top: 0;
  right: 0;
  display: flex;
  flex: none;
  width: max(44px, 1.8rem);
  height: max(44px, 1.8rem);
}

.full-screen-button svg {
  width: 50%;
  margin: auto;
  fill: none;
  stroke: var(--onHeroMuted);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Separate rules, because a browser drops a rule with a selector that it does not know. */
:fullscreen .full-screen-button {
  display: none;
}

:-webkit-full-screen .full-screen-button {
  display: none;
}

@media (display-mode: fullscreen) {
  .full-screen-button {
    display: none;
  }
}
