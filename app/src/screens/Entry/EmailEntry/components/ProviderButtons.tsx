import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Column, Divider, Row } from '../../../../components/atoms';
import { InlineError } from '../../../../components/molecules';
import { useServices } from '../../../../hooks/useServices';
import { useInk } from '../../../../theme';
import { ProviderButton } from './ProviderButton';
import { useProviderSignIn } from './useProviderSignIn';

/** Also shows progress, which Apple's own button cannot. */
function StatusDivider({ isPending }: { isPending: boolean }): ReactElement {
  const spinnerColor = useInk('accent');
  return (
    <Row gap={10} aria-live="polite" style={styles.divider}>
      <Column isFlexible>
        <Divider />
      </Column>
      {isPending && <ActivityIndicator aria-hidden color={spinnerColor} />}
      <AppText variant="caption">{isPending ? 'Signing in…' : 'or'}</AppText>
      <Column isFlexible>
        <Divider />
      </Column>
    </Row>
  );
}

export function ProviderButtons(): ReactElement | null {
  const { apple, google } = useServices().identity;
  const signIn = useProviderSignIn();
  if (!apple && !google) return null;

  return (
    <Column gap={12}>
      <StatusDivider isPending={signIn.isPending} />
      {signIn.error && <InlineError message={signIn.error.message} />}
      {apple?.SystemButton ? (
        <apple.SystemButton onPress={() => signIn.run('apple')} />
      ) : (
        apple && <ProviderButton provider="apple" onPress={() => signIn.run('apple')} />
      )}
      {google && <ProviderButton provider="google" onPress={() => signIn.run('google')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ divider: { minHeight: 20 } });
