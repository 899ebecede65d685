.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);

  @media (width >= 75em) {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2.1fr);
  }
}

.months {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(12, minmax(0, 1fr));
  min-height: 11rem;
  margin: 0;
  padding: 0;
  color: var(--color-text-secondary);
  font-size: clamp(0.6875rem, 2.6vw, var(--mantine-font-size-sm));
  list-style: none;
  text-align: center;

  a {
    display: grid;
    grid-template-rows: 1fr auto;
    gap: 0.25rem;
    height: 100%;
    color: inherit;
    text-decoration: none;
  }

  a:hover {
    color: var(--color-text-primary);
  }

  li:first-child .bar,
  a:hover .bar {
    background: var(--color-primary);
  }
}

.barTrack {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  gap: 0.125rem;
}

.bar {
  flex: none;
  width: 74%;
  min-height: 2px;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-chart);
}

.rows {
  margin: 0 0 -0.5rem;
  padding: 0;
  list-style: none;

  > li {
    border-top: 1px solid var(--color-border);
  }
}

.guardLink {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-xs);
  padding-block: 0.625rem;
  color: inherit;
  text-decoration: none;

  &:hover {
    color: var(--color-primary);
  }
}

.stepText {
  flex: 1 1 12rem;
}
