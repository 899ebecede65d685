.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-md);
}

@media (width >= 72em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 20rem;
  }

  .sidePanel {
    position: sticky;
    top: var(--mantine-spacing-md);
    max-height: calc(100dvh - 2 * var(--mantine-spacing-md));
    overflow-y: auto;
  }
}

.text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.templateLink {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--color-primary);
  }
}

.stages {
  margin: 0 0 -0.75rem;
  padding: 0;
  font-size: 0.875rem;
  list-style: none;

  > li {
    display: flex;
    gap: var(--mantine-spacing-sm);
    padding-block: var(--mantine-spacing-md);
    border-top: 1px solid var(--color-border);
  }
}

.stageNumber {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface-raised);
  color: var(--color-primary);
  font-weight: 700;
}

.instructions {
  margin: var(--mantine-spacing-xs) 0 0;
  white-space: pre-line;
}

.timedString {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--mantine-spacing-sm);
  margin-top: 0.375rem;
  padding: 0.5rem var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);

  > :first-child {
    width: 9.5rem;
  }

  > :last-child {
    flex: 1 1 12rem;
  }
}

.sheets {
  margin: 0;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);

  > div {
    display: flex;
    justify-content: space-between;
    gap: var(--mantine-spacing-sm);
    padding-block: 0.125rem;
  }

  dd {
    flex: none;
    margin: 0;
  }

  > .total {
    margin-top: 0.375rem;
    padding-top: 0.5rem;
    border-top: 1px solid var(--color-border);
    color: var(--color-text-primary);
    font-size: 0.875rem;
    font-weight: 600;
  }
}
