import type { PlatformServices } from '@/platform/services';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

/** Requires Jest's fake timers, as the other functions here do. */
export function advanceOneSecond(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await advanceOneSecond();
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceOneSecond();
}

/** Lets pending writes to `services` finish, then starts the app on them. */
export async function renderApp(services: PlatformServices): Promise<void> {
  await jest.advanceTimersByTimeAsync(1000);
  render(<App services={services} />);
  await advanceOneSecond();
}
