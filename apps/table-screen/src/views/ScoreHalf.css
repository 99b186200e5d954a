.half {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  overflow: hidden;
  border-radius: 1.2rem;
}

.half-name {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 3.4rem;
  padding: 0.5rem 0.7rem 0;
  font-size: 2.1rem;
  line-height: 1;
}

.half-points {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  /* Lifts the digits, which sit below the middle of their line. */
  padding-bottom: 0.09em;
  font-size: min(37vw, 64vh);
  font-weight: 700;
  line-height: 0;
  /* The line's glyph box reaches over the neighbouring controls. */
  pointer-events: none;
}

.half-footer {
  height: 3.1rem;
  font-size: 1.6rem;
  font-weight: 700;
}

.half-footer[data-has-game-point='true'] {
  background: var(--sideOverlay);
}

.half-footer[data-is-serving='true'] {
  background: var(--accent);
  color: var(--onAccent);
}

.half-footer > span {
  display: flex;
  align-items: center;
  gap: 0.4rem;
  height: 100%;
  padding: 0 0.9rem;
  white-space: nowrap;
}

.half-footer[data-is-serving='true'] > span::before {
  content: '';
  flex: none;
  width: 1.1rem;
  height: 1.1rem;
  border-radius: 50%;
  background: var(--onSide);
}

.serve-label {
  overflow: hidden;
  text-overflow: ellipsis;
}

.game-point-label {
  flex: none;
  margin-left: auto;
  text-transform: uppercase;
}

@media (orientation: portrait) {
  .half-name {
    height: 3rem;
  }

  .half-points {
    font-size: min(80vw, 29vh);
  }

  .half-footer {
    height: 2.5rem;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .half-points {
    animation: pulse-points 150ms ease-out;
  }
}

@keyframes pulse-points {
  from {
    transform: scale(1.1);
  }
}
