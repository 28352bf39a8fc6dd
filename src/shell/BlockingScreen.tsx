import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { Footer } from '../components/layout/Footer';
import { Screen, ScrollContent } from '../components/layout/Screen';
import type { MessageProps } from '../components/Message';
import { ToastHost } from '../components/overlays/Toast';
import { EmptyState } from '../components/ScreenStates';
import type { PressHandler } from '../components/Touchable';

interface BlockingScreenProps extends MessageProps {
  buttonLabel: string;
  onPress: PressHandler;
}

/** A screen that covers the whole app, outside its navigation. */
export function BlockingScreen({
  buttonLabel,
  onPress,
  ...message
}: BlockingScreenProps): ReactNode {
  return (
    <ToastHost>
      <Screen>
        <ScrollContent>
          <EmptyState {...message} />
        </ScrollContent>
        <Footer>
          <Button label={buttonLabel} onPress={onPress} />
        </Footer>
      </Screen>
    </ToastHost>
  );
}
