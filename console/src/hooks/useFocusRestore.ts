import { useEffect, useState } from 'react';

/** On unmount, focuses the element that had the focus at mount, or the button of its menu. */
export function useFocusRestore(): void {
  const [opener] = useState(() => {
    const menuButtonId = document.activeElement
      ?.closest('[role="menu"]')
      ?.getAttribute('aria-labelledby');
    return menuButtonId ? document.querySelector(`#${menuButtonId}`) : document.activeElement;
  });

  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
