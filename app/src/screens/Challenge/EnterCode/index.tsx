import { getMatchCodeError, MATCH_CODE_LENGTH } from '@droplight/core/rules/matchCodes';
import { useState, type ReactElement } from 'react';
import { Button, Card } from '../../../components/atoms';
import { CodeField, PageHeading, TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/routes';
import { useJoinMatchMutation } from '../../../store/api/matchesApi';
import { extractMatchCode } from '../invitation';

export function EnterCodeScreen({ navigation }: ScreenProps<'EnterCode'>): ReactElement {
  const [code, setCode] = useState('');
  const [formatError, setFormatError] = useState<string | null>(null);
  const [joinMatch] = useJoinMatchMutation();
  const join = useAsyncAction(() => joinMatch(code).unwrap());

  function handleChange(text: string): void {
    setCode(extractMatchCode(text));
    setFormatError(null);
    join.clearError();
  }

  function handleSubmit(): void {
    const error = getMatchCodeError(code);
    setFormatError(error);
    if (!error) join.run();
  }

  return (
    <ScreenLayout
      header={<TitleBar title="Enter Code" onBack={navigation.goBack} />}
      footer={
        <Button
          label={join.canRetry ? 'Retry' : 'Join match'}
          isLoading={join.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <ScreenScroll>
        <PageHeading title="Join a friend" subtitle="Type or paste the code they sent you." />
        <Card>
          <CodeField
            label="Match code"
            value={code}
            length={MATCH_CODE_LENGTH}
            error={formatError ?? join.error?.message}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="go"
            submitBehavior="submit"
            onChangeText={handleChange}
            onSubmitEditing={handleSubmit}
          />
        </Card>
      </ScreenScroll>
    </ScreenLayout>
  );
}
