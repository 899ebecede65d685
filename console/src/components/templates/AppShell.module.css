.shell {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
}

.skipLink {
  position: fixed;
  z-index: var(--mantine-z-index-max);
  top: 0.5rem;
  left: 0.5rem;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  background: var(--color-surface);
  color: var(--color-primary);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.sidebar {
  min-height: 100dvh;
  background: var(--brand-background);
  box-shadow: 1px 0 var(--color-border);

  > * {
    position: sticky;
    top: 0;
  }
}

.topBar {
  position: sticky;
  z-index: var(--mantine-z-index-app);
  top: 0;
  display: none;
  align-items: center;
  justify-content: space-between;
  padding: 0.375rem 0.5rem 0.375rem var(--mantine-spacing-md);
  background: var(--brand-background);
  box-shadow: 0 1px var(--color-border);
}

.menuButton {
  --color-primary: var(--brand-text-primary);
  --color-primary-container: var(--brand-surface-raised);
  --mantine-primary-color-filled: var(--brand-primary);
}

.content {
  width: 100%;
  max-width: 94rem;
  margin-inline: auto;
  padding: 1.75rem 2rem 3rem;
  outline: none;
}

@media (width < 62em) {
  .shell {
    display: block;
  }

  .sidebar {
    display: none;
  }

  .topBar {
    display: flex;
  }

  .content {
    padding: var(--mantine-spacing-lg) var(--mantine-spacing-md) 3rem;
  }
}
