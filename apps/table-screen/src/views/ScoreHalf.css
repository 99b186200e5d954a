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
  position: relative;
  flex: 1;
  margin: 0.4rem 0.6rem;
}

.half-points svg {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  fill: currentColor;
  font-size: 100px;
  font-weight: 700;
  text-anchor: middle;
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

  .half-footer {
    height: 2.5rem;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .half-points svg {
    animation: pulse-points 150ms ease-out;
  }
}

@keyframes pulse-points {
  from {
    transform: scale(1.1);
  }
}
