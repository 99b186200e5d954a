.live {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  padding: 0.5rem;
}

.halves {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 7.2rem minmax(0, 1fr);
  min-height: 0;
}

.match-strip {
  display: flex;
  flex-direction: column;
  gap: 0.3rem;
  padding: 0.8rem 0.5rem 0.7rem;
  text-align: center;
}

.match-strip .overline {
  color: var(--textMuted);
}

.match-strip .button {
  flex: none;
  padding: 0 0.3rem;
}

.games-score {
  font-size: 3.9rem;
  font-weight: 700;
  line-height: 1;
  white-space: nowrap;
}

.finished-games {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: flex-start;
  justify-content: center;
  min-height: 0;
  color: var(--textMuted);
  font-size: 1.5rem;
}

.finished-games li {
  width: 100%;
}

.finished-games[data-is-compact='true'] li {
  width: 50%;
  font-size: 1.15rem;
}

.elapsed-time {
  font-size: 1.7rem;
}

.match-clock h1 {
  overflow: hidden;
  color: var(--textMuted);
  font: inherit;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (orientation: portrait) {
  .halves {
    grid-template: minmax(0, 1fr) 5.2rem minmax(0, 1fr) / minmax(0, 1fr);
  }

  .match-strip {
    flex-direction: row;
    align-items: center;
    gap: 0.6rem;
    padding: 0 0.7rem;
  }

  .match-strip .button {
    padding: 0 0.55rem;
  }

  .games-score {
    font-size: 3.2rem;
  }

  .finished-games {
    column-gap: 0.6rem;
    font-size: 1.25rem;
  }

  .finished-games[data-is-compact] li {
    width: auto;
    font-size: 1.1rem;
  }

  .match-clock {
    max-width: 4.6rem;
  }
}
