.select {
  flex: 1 1 9rem;
}

.date {
  flex: 1 1 11.5rem;
}

@media (width >= 48em) {
  .select,
  .date {
    max-width: 17.5rem;
  }
}

@media (width < 30em) {
  .date {
    flex-basis: 100%;
  }
}
