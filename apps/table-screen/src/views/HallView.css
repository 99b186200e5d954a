.hall {
  display: flex;
  flex-direction: column;
  padding: 0 0.6rem 0.6rem;
}

.hall > header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.5rem;
  height: 3rem;
  padding: 0 0.3rem;
  white-space: nowrap;
}

.hall h1 {
  flex: 1;
  overflow: hidden;
  font-size: 1.9rem;
  font-weight: 700;
  text-overflow: ellipsis;
}

.hall > header p {
  color: var(--onHeroMuted);
  font-size: 1.3rem;
}

.hall .full-screen-button {
  position: static;
}

.hall-empty {
  margin: auto;
  color: var(--textMuted);
  font-size: 1.5rem;
  text-align: center;
}

/* HallView sets the grid's font size and columns, so the lengths below are in em. */
.hall-grid {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 10em);
  align-content: center;
  gap: 0.45em;
  min-height: 0;
}

.hall-card {
  display: flex;
  flex-direction: column;
  gap: 0.25em;
  padding: 0.45em 0.45em 0.45em 0.7em;
  border-radius: 0.85em;
  background: var(--surfaceMuted);
}

.hall-card[data-is-free] {
  background: var(--surface);
}

.hall-card header {
  display: flex;
  justify-content: space-between;
  gap: 0.4em;
  font-size: 1.1em;
  white-space: nowrap;
}

.hall-card h2 {
  overflow: hidden;
  color: var(--onHeroMuted);
  font: inherit;
  text-overflow: ellipsis;
}

.hall-card header p {
  flex: none;
  color: var(--accent);
  text-transform: uppercase;
}

.hall-free {
  margin: auto;
  padding-bottom: 0.4em;
  color: var(--positive);
  font-size: 2.4em;
}

.hall-side {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.4em;
  min-height: 0;
}

.hall-side[data-has-lost='true'] {
  color: var(--textMuted);
}

.hall-name {
  flex: 1;
  font-size: 1.35em;
  line-height: 0.6;
}

.hall-name span {
  display: block;
  line-height: 1;
}

.hall-ball {
  width: 0.6em;
  height: 0.6em;
  border-radius: 50%;
}

.hall-ball[data-is-serving='true'] {
  background: var(--accent);
}

.hall-games {
  color: var(--onHeroMuted);
  font-size: 1.5em;
}

.hall-points {
  display: flex;
  align-items: center;
  align-self: stretch;
  justify-content: center;
  width: 1.4em;
  padding-bottom: 0.1em;
  border-radius: 0.24em;
  font-size: 2.1em;
  font-weight: 700;
  line-height: 0;
}
