.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  font-size: var(--mantine-font-size-sm);
}

.message {
  display: flex;
  flex: 1 1 14rem;
  gap: 0.625rem;
  overflow-wrap: anywhere;
}

.title {
  display: block;
  font-weight: 600;
}
