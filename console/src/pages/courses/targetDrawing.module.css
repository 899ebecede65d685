.figure {
  margin: 0;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  text-align: center;
}

.paper {
  display: block;
  width: 100%;
  max-height: clamp(12rem, 100dvh - 33rem, 21rem);
  margin: 0 auto var(--mantine-spacing-xs);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--evidence-paper);
  font-weight: 700;

  text {
    dominant-baseline: central;
    fill: currentcolor;
    text-anchor: middle;
  }
}

.black {
  fill: var(--evidence-ink);
}

.ring {
  fill: none;
  stroke: currentcolor;
  stroke-opacity: 0.75;
  stroke-width: 0.12;
}

.onBlack {
  color: var(--evidence-paper);
}

.onPaper {
  color: var(--evidence-ink);
}
