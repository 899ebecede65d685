.person {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-width: 0;
  text-align: start;
}

.text {
  display: grid;
  overflow-wrap: anywhere;
}

.name {
  font-size: 0.875rem;
  font-weight: 600;
}

.detail {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}
