.poster.pairing .poster-text {
  justify-content: center;
  gap: 1.4rem;
}

.poster.pairing h1 {
  font-size: 2.5rem;
}

.pairing-steps {
  display: grid;
  gap: 0.8rem;
  color: var(--onHeroMuted);
  font:
    500 0.85rem/1.4 Inter,
    sans-serif;
  counter-reset: step;
}

.pairing-steps li {
  display: flex;
  align-items: center;
  gap: 0.8rem;
  counter-increment: step;
}

.pairing-steps li::before {
  content: counter(step);
  flex: none;
  width: 1.9rem;
  border-radius: 0.55rem;
  background: var(--heroOverlay);
  color: var(--onHero);
  font:
    700 1.2rem/1.9rem 'Barlow Condensed',
    sans-serif;
  text-align: center;
}

.pairing form {
  gap: 0.6rem;
  padding: 1.3rem;
  color-scheme: light;
}

.pairing label {
  color: inherit;
}

.pairing input {
  height: 3.6rem;
  border: 0.1rem solid var(--onHeroMuted);
  border-radius: 0.6rem;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 2.2rem;
  letter-spacing: 0.06em;
  text-align: center;
  text-transform: uppercase;
}

.pairing input:focus {
  border-color: var(--sideA);
}

.pairing input[aria-invalid='true'] {
  border-color: var(--sideB);
}

.pairing [role='alert'] {
  color: var(--sideB);
  font:
    500 0.7rem/1.4 Inter,
    sans-serif;
}

/* The form comes first, clear of a tablet's keyboard. */
@media (orientation: portrait) {
  .poster.pairing {
    flex-direction: column-reverse;
    gap: 2rem;
  }
}
