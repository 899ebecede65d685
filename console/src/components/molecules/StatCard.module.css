.card {
  composes: card from './Card.module.css';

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
  justify-content: space-between;
  gap: var(--mantine-spacing-xs);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0.04em;
  line-height: 1.25rem;
  text-transform: uppercase;
}

.value {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}
