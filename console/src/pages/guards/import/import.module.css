.dropzone {
  padding: 3rem var(--mantine-spacing-md);
  border: 2px dashed var(--color-input-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);

  &:hover,
  &[data-accept] {
    border-color: var(--color-primary);
  }
}

.guide b {
  color: var(--color-text-primary);
  font-weight: 600;
}

.notes {
  margin: 0;
  padding: 0;
  font-size: var(--mantine-font-size-sm);
  list-style: none;
  overflow-wrap: anywhere;

  li + li {
    margin-top: 0.25rem;
  }

  [data-error] {
    color: var(--color-error);
  }
}

/* Takes the whole row where the table stacks its cells in two columns. */
td:has(> .notes) {
  grid-column: 1 / -1;
}
