.page {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
}

.backLink {
  display: inline-flex;
  align-items: center;
  align-self: flex-start;
  gap: 0.375rem;
  min-height: 1.5rem;
  margin-bottom: -0.5rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    color: var(--color-primary);
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-sm) var(--mantine-spacing-md);
}

.heading {
  display: grid;
  flex: 1 1 16rem;
  gap: 0.125rem;
  overflow-wrap: anywhere;
  text-wrap-style: pretty;
}

.titleRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem var(--mantine-spacing-sm);
}

.livePill {
  display: flex;
  margin-inline-end: 0.25rem;
}

/* The top bar shows the pill at this width. */
@media (width < 62em) {
  .livePill,
  .header > :has(> .livePill:only-child) {
    display: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .page {
    animation: enter var(--entry-duration) ease-out;
  }
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 0.5rem;
  }
}
