.card {
  composes: card from './Card.module.css';

  container-type: inline-size;
  color: inherit;
  text-decoration: none;
  transition: border-color 120ms;

  &.card {
    /* Neighbors share their rows, so that the figures line up when one label wraps. */
    display: grid;
    grid-row: span 3;
    grid-template-rows: subgrid;
    gap: 0.25rem;
    border-radius: var(--mantine-radius-lg);
  }

  &:any-link:hover {
    border-color: var(--color-primary);
  }
}

.label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-xs);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.value {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}

/* A label that wraps must not push its figure out of line. */
@container (width < 11rem) {
  .label {
    align-items: flex-start;
    min-height: 2lh;
  }
}
