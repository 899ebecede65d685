.thumbnail {
  flex: none;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: var(--mantine-radius-sm);
  object-fit: cover;
}

.wrappingText {
  min-width: 6rem;
  max-width: 12rem;
  overflow-wrap: anywhere;
}

.unbrokenText {
  white-space: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);

  @media (width >= 75em) {
    grid-template-columns: minmax(0, 1fr) clamp(21rem, 33%, 28rem);
  }
}

.entry {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  padding-top: var(--mantine-spacing-sm);
  border-top: 1px solid var(--color-border);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

.userText {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.photoPair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--mantine-spacing-sm);
  margin-top: 0.25rem;
}

.figure {
  margin: 0;

  figcaption {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-top: 0.25rem;
  }
}

.photo {
  width: 100%;
  max-height: 45rem;
  background: var(--color-surface-raised);
}

.viewer {
  height: 70vh;
  overflow: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--evidence-canvas);
}

.fittedPhoto {
  width: 100%;
  height: 100%;
}

.actualSizePhoto {
  max-width: none;
  margin: auto;
}

.signature {
  width: 100%;
  height: 5.5rem;
  border: 1px solid var(--color-border);
  background: var(--evidence-paper);
}

.percent {
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1.1;
}

.hash {
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface-raised);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.7;
  text-align: center;

  /* Four groups a line. */
  span {
    display: block;
  }
}

/* Stays in the accessibility tree while empty, without taking a gap in the card. */
.liveRegion:empty {
  position: absolute;
}
