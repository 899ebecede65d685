.card {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  min-width: 0;
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-sm);
}

.heading {
  flex: 1 1 10rem;
  overflow-wrap: anywhere;
}
