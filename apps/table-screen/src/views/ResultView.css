.poster.result h1 {
  font-size: 3.6rem;
}

.result .poster-highlight {
  margin-top: 0.8rem;
}

.result .poster-rows .row-name {
  white-space: normal;
}

.result .game-points {
  width: 1.1rem;
  color: var(--textMuted);
  font-size: 1.15rem;
  text-align: center;
}

.result .game-points[data-is-won='true'] {
  color: var(--onHero);
  font-weight: 700;
}

.result .games-won {
  width: 2.7rem;
  margin-left: 0.2rem;
  padding-bottom: 0.2rem;
  border-radius: 0.6rem;
  font-size: 2.3rem;
  font-weight: 700;
  line-height: 2.5rem;
  text-align: center;
}

.result .qr-card {
  padding-top: 0.3rem;
}

.result-buttons {
  display: flex;
  gap: 0.5rem;
  margin-top: 0.6rem;
}

.result-buttons .button {
  flex: auto;
}
