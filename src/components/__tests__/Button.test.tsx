import type { ReactNode } from 'react';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/atoms';
import { FeedbackProvider, ThemeProvider } from '@/components/organisms';

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider preference="light">
      <FeedbackProvider>{children}</FeedbackProvider>
    </ThemeProvider>
  );
}

function advanceOneSecond(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderButton(onPress: () => unknown): Promise<void> {
  render(<Button label="Seal" onPress={onPress} />, { wrapper: Providers });
  await advanceOneSecond();
}

function pressButton(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Seal' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap runs the action once', async () => {
  const onPress = jest.fn();
  await renderButton(onPress);

  pressButton();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a later tap runs the action again', async () => {
  const onPress = jest.fn();
  await renderButton(onPress);

  pressButton();
  await advanceOneSecond();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a tap is ignored while the action runs', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  await renderButton(onPress);

  pressButton();
  await advanceOneSecond();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a failed action is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderButton(() => Promise.reject(new Error('Injected failure.')));

  pressButton();

  expect(await screen.findByText('That didn’t work. Try again.')).toBeOnTheScreen();
});
