.anchor {
  font-weight: 600;
}

.button {
  --button-height-sm: 2.5rem;
  --button-padding-x-sm: 1rem;

  font-size: 0.875rem;
  font-weight: 600;

  &[data-size='xs'] {
    font-size: var(--mantine-font-size-sm);
  }
}

/* Mantine centers the loader with a transition, which reduced motion turns off. */
.buttonLoader {
  transform: translate(-50%, -50%);
}

.inputWrapper {
  --input-height-sm: 2.5rem;

  &:not([data-error]) {
    --input-bd: var(--color-input-border);
  }
}

.input {
  color: var(--color-text-primary);
  font-size: 0.875rem;
  font-weight: 500;
  text-overflow: ellipsis;

  /* Centers a single line in the height of an input. */
  &:is(textarea) {
    padding-block: 0.5625rem;
  }

  &:not(:disabled) {
    background-color: var(--color-surface);
  }

  /* A select is read-only too, but it is not static text. */
  &[readonly]:not([role='combobox']) {
    background-color: var(--color-background);
  }

  /* An empty date field shows its format, which reads like a placeholder. */
  &[type='date'][value='']:not(:focus) {
    color: var(--color-text-secondary);
  }

  &:focus,
  &:focus-within {
    box-shadow: 0 0 0 1px var(--input-bd);
    --input-bd: var(--color-primary);
  }

  &[data-error] {
    --input-bd: var(--color-error);
  }
}

.label {
  margin-bottom: 0.375rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.hint {
  margin-top: 0.375rem;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.checkbox:not(:checked) {
  border-color: var(--color-text-secondary);
}

.switchTrack {
  input:not(:checked) + & {
    background-color: var(--color-input-border);
  }

  input:checked + & {
    --switch-thumb-bg: var(--color-on-primary);
  }
}

.option {
  padding-block: 0.5rem;
  border-radius: 0.5rem;
  font-size: 0.875rem;

  &[data-combobox-selected] {
    color: var(--color-on-primary);
  }
}

.overlay {
  background: var(--color-backdrop);
}

.modal {
  border: 1px solid var(--color-border);
}

.modalHeader {
  align-items: flex-start;
  padding-bottom: var(--mantine-spacing-sm);
}

.modalTitle {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

.pageControl {
  border-color: transparent;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  &[data-active] {
    color: var(--color-on-primary);
  }

  &:not([data-active], :hover) {
    background: transparent;
  }
}

.skeleton::after {
  background-color: var(--color-border);
}

.tabList {
  flex-wrap: nowrap;
  overflow-x: auto;
}

.tab {
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  font-weight: 600;

  &:focus-visible {
    outline-offset: -2px;
  }

  &[data-active] {
    color: var(--color-primary);
  }
}
