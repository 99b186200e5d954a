/* The layout of the pairing, idle and result views: text beside, or above, a white card. */
.poster {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2.2rem;
  background: var(--poster);
}

.poster-text {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 1rem;
  width: 18rem;
  min-height: 18.4rem;
}

.poster .club-name {
  white-space: normal;
}

.poster h1 {
  font-size: 5.2rem;
  font-weight: 700;
  line-height: 1.05;
}

.poster h1 span {
  display: block;
}

.poster-highlight {
  color: var(--accent);
  font-size: 1.9rem;
}

.poster-hint {
  display: flex;
  align-items: center;
  gap: 1rem;
  color: var(--onHeroMuted);
  font:
    500 0.8rem/1.45 Inter,
    sans-serif;
}

.poster-hint img {
  flex: none;
  width: 7rem;
}

.poster-rows {
  margin-top: 0.25rem;
  font-size: 1.35rem;
}

.poster-rows li {
  display: flex;
  align-items: center;
  gap: 0.4rem;
  padding: 0.26rem 0;
  border-top: 0.05rem solid var(--heroOverlay);
}

.poster-rows li > * {
  flex: none;
}

.poster-rows .rank {
  width: 0.9rem;
  color: var(--onHeroMuted);
}

.poster-rows .row-name {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.poster-card {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 15.4rem;
  padding: 1.6rem;
  border-radius: 1.3rem;
  background: var(--onHero);
  color: var(--poster);
}

.qr-card {
  align-items: center;
  justify-content: center;
  gap: 1.1rem;
  height: 18.4rem;
  padding: 0.7rem 0 0;
}

.qr-card svg {
  width: 12rem;
  height: 12rem;
}

.qr-caption {
  font-size: 1.3rem;
  line-height: 1;
}

.qr-caption + svg {
  width: 10.2rem;
  height: 10.2rem;
}

.table-code {
  font-size: 2.6rem;
  font-weight: 700;
  letter-spacing: 0.08em;
}

@media (orientation: portrait) {
  .poster {
    flex-direction: column;
    gap: 1rem;
  }

  .poster-text {
    flex: none;
    width: 18.4rem;
    min-height: 0;
    gap: 0.8rem;
  }

  .poster-card {
    width: 18.4rem;
  }

  .qr-card {
    height: 17.8rem;
  }

  .qr-caption + svg {
    width: 9.4rem;
    height: 9.4rem;
  }
}
