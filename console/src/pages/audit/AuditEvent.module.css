.event {
  align-self: center;
  overflow-wrap: anywhere;

  p {
    margin: 0;
  }

  /* An erased actor's name is "an erased user". */
  p::first-letter {
    text-transform: uppercase;
  }

  a,
  b {
    font-weight: 600;
  }

  a {
    color: var(--color-primary);
    text-decoration-color: var(--color-input-border);
    text-underline-offset: 0.2em;
  }

  ul {
    display: flex;
    flex-wrap: wrap;
    gap: 0 var(--mantine-spacing-md);
    margin: 0.125rem 0 0;
    padding: 0;
    color: var(--color-text-secondary);
    font-size: var(--mantine-font-size-sm);
    list-style: none;
  }
}
