.layout {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  min-height: 100dvh;
}

.brand {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xl);
  height: 100dvh;
  padding: 2.5rem 3rem 3rem;
  background: radial-gradient(
    circle at 50% 45%,
    var(--brand-surface-raised),
    var(--brand-background) 70%
  );
  color: var(--brand-text-primary);
}

.target {
  flex: 1;
  min-height: 0;

  rect {
    fill: var(--brand-primary);
    fill-opacity: 0.04;
    stroke: var(--brand-primary);
    stroke-opacity: 0.45;
  }

  circle {
    fill: var(--brand-background);
    stroke: var(--evidence-hit-marker);
    stroke-width: 2.5;
  }
}

.tagline {
  max-width: 26rem;
}

.content {
  display: grid;
  place-items: center;
  padding: 2.5rem var(--mantine-spacing-lg);
  background: var(--color-surface);
  overflow-wrap: anywhere;
}

@media (width < 62em) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .brand {
    position: static;
    height: auto;
    padding: var(--mantine-spacing-lg);
    background: var(--brand-background);
  }

  .target,
  .tagline {
    display: none;
  }

  .content {
    align-items: start;
  }
}
