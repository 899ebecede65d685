.numberRow {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.25rem, 1fr));
  gap: var(--mantine-spacing-sm);
}

.timedString {
  display: grid;
  grid-template-columns: 4.25rem repeat(3, minmax(0, 1fr)) auto;
  align-items: start;
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);
}

.command {
  grid-column: 2 / -1;
}

@media (width < 36em) {
  .timedString {
    grid-template-columns: repeat(3, minmax(0, 1fr)) auto;
  }

  .stringTitle,
  .command {
    grid-column: 1 / -1;
  }
}

.addButton {
  align-self: start;
}
