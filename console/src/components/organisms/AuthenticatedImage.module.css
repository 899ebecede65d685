:where(.image) {
  display: block;
  max-width: 100%;
  border-radius: var(--mantine-radius-md);
  object-fit: contain;
}

/* The selector outranks the background that `className` gives the image. */
button.error {
  display: grid;
  place-content: center;
  place-items: center;
  gap: 0.25rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface-raised);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
}
