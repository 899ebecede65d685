.avatar {
  display: inline-grid;
  flex: none;
  width: 1em;
  height: 1em;
  place-items: center;
  border-radius: 0.3em;
  background: var(--color-surface-raised);
  color: var(--color-primary);
  line-height: 0;
}

.initials {
  font-size: 0.35em;
  font-weight: 700;
  line-height: 1;
}
