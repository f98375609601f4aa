import { Column } from '@droplight/app/src/components/atoms';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Hosts the app's own components at the width of a phone. */
export function PhoneScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="phone-screen">
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Column gap={14}>{children}</Column>
      </SafeAreaInsetsContext>
    </div>
  );
}
