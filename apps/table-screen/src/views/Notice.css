.notice {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.7rem;
  min-height: 2.9rem;
  padding: 0.2rem 0.8rem;
  border-radius: 0.9rem;
  background: var(--surfaceMuted);
  font-size: 1.8rem;
  text-align: center;
}

footer > .notice {
  border-radius: 0;
}

footer > .notice [role='status'] {
  color: var(--warning);
}

.notice .button {
  flex: none;
}

.notice [role='timer'] {
  flex: none;
  color: var(--warning);
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1;
}

@media (orientation: portrait) {
  .live .notice {
    flex-wrap: wrap;
    row-gap: 0.2rem;
  }

  .live .notice .button {
    margin-bottom: 0.3rem;
  }
}
