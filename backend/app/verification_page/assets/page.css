body {
  max-width: 42rem;
  margin: 0 auto;
  padding: clamp(24px, 6vw, 56px) 16px 24px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}

h1 {
  margin: 32px 0 8px;
}

.card {
  display: grid;
  padding: clamp(16px, 4vw, 24px);
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--surface);
}

.drop-zone {
  position: relative;
  justify-items: center;
  gap: 12px;
  margin-top: 24px;
  border: 2px dashed var(--outline);
  font-size: 0.875rem;
  text-align: center;
}

.drop-zone:hover {
  border-color: var(--primary);
}

.drop-zone svg {
  width: 48px;
  color: var(--primary);
  stroke-width: 1.25;
}

/* The transparent input covers the card, so the whole card opens the file chooser. */
.drop-zone input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.drop-zone label {
  width: min(100%, 20rem);
  padding: 15px 24px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 700;
}

input:active + label {
  opacity: 0.8;
}

input:focus-visible + label,
a:focus-visible {
  outline: 3px solid var(--on-surface);
  outline-offset: 2px;
}

@media (hover: none) {
  .drop-hint {
    display: none;
  }
}

.result {
  --tone: var(--warning);
  gap: 16px;
  margin-top: 16px;
  border-color: var(--tone);
}

.result[data-state='checking'] {
  --tone: var(--primary);
}

.result[data-state='match'] {
  --tone: var(--success);
}

.result[data-state='noMatch'] {
  --tone: var(--danger);
}

.result-heading {
  display: grid;
  grid-template-columns: 48px 1fr;
  align-items: center;
  gap: 12px;
  font-size: 0.875rem;
}

.result-heading svg {
  padding: 11px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--tone) 13%, transparent);
  color: var(--tone);
  stroke-width: 2.5;
}

@media (prefers-reduced-motion: no-preference) {
  [data-state='checking'] svg {
    animation: rotation 1s linear infinite;
  }
}

@keyframes rotation {
  to {
    rotate: 1turn;
  }
}

dt,
.explanations h2 {
  margin-bottom: 4px;
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

dt {
  padding-top: 12px;
  border-top: 1px solid var(--outline);
  color: var(--on-surface-variant);
}

dd {
  font-weight: 700;
}

dd + dt {
  margin-top: 12px;
}

.fingerprint {
  max-width: 40ch;
  font-family: ui-monospace, Menlo, Consolas, monospace;
}

@media (max-width: 30rem) {
  .fingerprint {
    max-width: 20ch;
  }
}

.advice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--on-surface);
  font-size: 0.875rem;
}

.explanations {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: 24px;
  margin: 32px 0;
  font-size: 0.875rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
}

nav a {
  padding: 14px 16px;
  border-radius: 14px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}

nav a:hover,
nav a[aria-current] {
  background: var(--surface-raised);
  color: var(--on-surface);
}
