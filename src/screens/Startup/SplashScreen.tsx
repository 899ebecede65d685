import { Column, Logo } from '@/components/atoms';
import { ScreenFrame } from '@/components/templates';

export function SplashScreen() {
  return (
    <ScreenFrame layout="fixed">
      <Column
        accessible
        align="center"
        aria-label="Opening RangeSeal"
        fill
        justify="center"
        role="progressbar"
      >
        <Logo size={96} />
      </Column>
    </ScreenFrame>
  );
}
