import type { ReactNode } from 'react';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  children?: ReactNode;
}

/** A screen whose top bar holds only the back button. */
export function StackScreen({ children }: Props) {
  return (
    <Screen>
      <TopBar>
        <BackButton />
      </TopBar>
      {children}
    </Screen>
  );
}
