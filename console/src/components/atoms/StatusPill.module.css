.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.3125rem;
  height: 1.5rem;
  padding-inline: 0.625rem;
  border-radius: var(--mantine-radius-xl);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  vertical-align: middle;
  white-space: nowrap;
}
