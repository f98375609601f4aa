import type { ReactElement, ReactNode } from 'react';
import { TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface SettingsLayoutProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function SettingsLayout({ title, footer, children }: SettingsLayoutProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ScreenLayout header={<TitleBar title={title} onBack={navigation.goBack} />} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
    </ScreenLayout>
  );
}
