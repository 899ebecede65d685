import type { ScreenHeaderProps } from '@/components/molecules';
import type { ScreenFrameProps } from './ScreenFrame';

import { useNavigation } from '@react-navigation/native';

import { ScreenHeader } from '@/components/molecules';

import { ScreenFrame } from './ScreenFrame';

type Props = Omit<ScreenFrameProps, 'header'> &
  Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'status' | 'actions'>;

/** A screen whose header arrow goes back, as Android's back button does. */
export function Screen({ title, subtitle, status, actions, ...frameProps }: Props) {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          actions={actions}
          onBack={navigation.goBack}
          status={status}
          subtitle={subtitle}
          title={title}
        />
      }
      {...frameProps}
    />
  );
}
