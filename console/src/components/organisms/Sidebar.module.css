.sidebar {
  --color-primary: var(--brand-primary);
  --color-surface-raised: var(--brand-surface-raised);
  --color-text-secondary: var(--brand-text-secondary);
  --mantine-primary-color-filled: var(--brand-primary);

  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
  height: 100dvh;
  padding: var(--mantine-spacing-xl) 0.875rem var(--mantine-spacing-md);
  overflow-y: auto;
  background: var(--brand-background);
  color: var(--brand-text-primary);
}

.logo {
  padding-inline: 0.5rem;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.25rem;
}

.link,
.link:focus-visible {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: 0.6875rem var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: var(--brand-text-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}

.link:hover,
.account:hover {
  background: var(--brand-surface);
  color: var(--brand-text-primary);
}

.link[aria-current='page'] {
  background: var(--brand-surface-raised);
  color: var(--brand-text-primary);
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem;
  padding: 0.5rem;
  border-radius: var(--mantine-radius-md);
}
