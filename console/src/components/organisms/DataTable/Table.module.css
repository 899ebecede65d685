.container {
  container-type: inline-size;
  position: relative;
  margin-inline: -0.5rem;
  overflow-x: auto;

  /* The unit of the container query below: a table with many columns stacks at 50rem, not 34rem. */
  font-size: 1rem;

  &:has(th:nth-child(5)) {
    font-size: 1.47rem;
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;

  th {
    padding: 0.5rem;
    color: var(--color-text-secondary);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    text-align: start;
    white-space: nowrap;
  }

  td {
    padding: 0.625rem 0.5rem;
    overflow-wrap: break-word;
  }

  /* Keeps one long name from squeezing the other columns. */
  td:first-child {
    max-width: 18rem;
  }

  td[data-actions] {
    width: 1%;
    padding-block: 0;
    text-align: end;
    white-space: nowrap;
  }

  /* An inset rule, so that it lines up with the card's padding while the hover tint extends past it. */
  tbody tr {
    background: linear-gradient(var(--color-border) 0 0) top / calc(100% - 1rem) 1px no-repeat;
  }

  tr[data-linked]:hover {
    background-color: var(--color-background);
    cursor: pointer;
  }
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.5rem;
  border-radius: var(--mantine-radius-sm);
  font: inherit;

  &:hover,
  th:not([aria-sort='none']) > & {
    color: var(--color-text-primary);
  }
}

.rowLink {
  display: block;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

@container (width < 34em) {
  .table {
    display: block;

    thead,
    tbody {
      display: block;
    }

    thead tr {
      display: flex;
      flex-wrap: wrap;
    }

    th {
      width: auto !important;
      padding-block: 0 0.5rem;
    }

    th:not([aria-sort]) {
      display: none;
    }

    tbody tr {
      position: relative;
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(8rem, 1fr));
      gap: 0.625rem var(--mantine-spacing-sm);
      padding: var(--mantine-spacing-sm) 0.5rem;
    }

    thead:not(:has([aria-sort])) + tbody tr:first-child {
      background-image: none;
    }

    td {
      padding: 0;
    }

    td:empty {
      display: none;
    }

    td:last-child:nth-child(even) {
      grid-column: span 2;
    }

    td:first-child {
      grid-column: 1 / -1;
      max-width: none;
    }

    tr:has([data-actions] [aria-haspopup]) td:first-child {
      padding-inline-end: 2.5rem;
    }

    td:not(:first-child, [data-actions])::before {
      content: attr(data-label);
      display: block;
      margin-bottom: 0.125rem;
      color: var(--color-text-secondary);
      font-size: var(--mantine-font-size-xs);
      font-weight: 600;
    }

    /* A row's only other value needs no label. */
    td:nth-child(2):last-child::before {
      content: none;
    }

    tr > td:last-child[data-actions] {
      grid-column: 1 / -1;
      width: auto;
    }

    td[data-actions]:has(> [aria-haspopup]:only-child) {
      position: absolute;
      top: var(--mantine-spacing-sm);
      right: 0.5rem;
    }
  }
}
