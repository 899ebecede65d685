:where(.image) {
  display: block;
  max-width: 100%;
  border-radius: var(--mantine-radius-md);
  object-fit: contain;
}

:where(.error) {
  display: grid;
  place-items: center;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface-raised);
  color: var(--color-text-secondary);
}
