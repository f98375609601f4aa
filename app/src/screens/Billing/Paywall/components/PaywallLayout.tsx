import type { ReactElement, ReactNode } from 'react';
import { TitleBar } from '../../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../../components/templates';
import { SubscriptionTerms } from './SubscriptionTerms';

interface PaywallLayoutProps {
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ onClose, footer, children }: PaywallLayoutProps): ReactElement {
  return (
    <ScreenLayout
      header={<TitleBar title="Droplight Pro" closeLabel="Close" onBack={onClose} />}
      footer={footer}
    >
      <ScreenScroll>
        {children}
        <SubscriptionTerms />
      </ScreenScroll>
    </ScreenLayout>
  );
}
