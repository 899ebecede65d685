@font-face {
  font-family: Montserrat;
  font-weight: 500;
  src: url('@/assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  src: url('@/assets/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  src: url('@/assets/fonts/Montserrat-Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 500;
  src: url('@/assets/fonts/JetBrainsMono-Medium.ttf');
}

body {
  background: var(--color-background);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

p,
li {
  text-wrap-style: pretty;
}

.lucide {
  flex: none;
}

a:focus-visible {
  border-radius: var(--mantine-radius-sm);
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
