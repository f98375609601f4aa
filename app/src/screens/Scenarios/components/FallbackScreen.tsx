import type { ComponentProps, ReactElement } from 'react';
import { TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { ScenarioFallback } from './ScenarioFallback';

type FallbackScreenProps = ComponentProps<typeof ScenarioFallback> & { title: string };

export function FallbackScreen({ title, ...fallbackProps }: FallbackScreenProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ScreenLayout header={<TitleBar title={title} onBack={navigation.goBack} />}>
      <ScreenScroll>
        <ScenarioFallback {...fallbackProps} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
