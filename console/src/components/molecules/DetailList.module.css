.list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: var(--mantine-spacing-md);
  margin: 0;

  dt {
    color: var(--color-text-secondary);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
  }

  dd {
    margin: 0.125rem 0 0;
    font-size: 0.875rem;
    overflow-wrap: anywhere;
    text-wrap-style: balance;
  }
}
