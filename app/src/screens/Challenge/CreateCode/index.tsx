import type { AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { Column } from '../../../components/atoms';
import { ChoiceRow, PageHeading, TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { useAreas } from '../../../hooks/useAreas';
import type { ScreenProps } from '../../../navigation/routes';
import { NewMatchButton } from '../components/NewMatchButton';

export function CreateCodeScreen({ navigation }: ScreenProps<'CreateCode'>): ReactElement {
  const [areaCode, setAreaCode] = useState<AreaCode | null>(null);
  const options = [{ code: null, name: 'All areas' }, ...useAreas()];

  return (
    <ScreenLayout
      header={<TitleBar title="Create Code" onBack={navigation.goBack} />}
      footer={<NewMatchButton mode="friend" areaCode={areaCode} label="Get my code" />}
    >
      <ScreenScroll>
        <PageHeading
          title="Pick the questions"
          subtitle="Friend matches don't change your rating."
        />
        <Column role="radiogroup" aria-label="Area" gap={8}>
          {options.map(({ code, name }) => (
            <ChoiceRow
              key={name}
              label={name}
              marker={code ? { text: code } : { icon: 'grid' }}
              state={code === areaCode ? 'selected' : 'idle'}
              isChecked={code === areaCode}
              onPress={() => setAreaCode(code)}
            />
          ))}
        </Column>
      </ScreenScroll>
    </ScreenLayout>
  );
}
