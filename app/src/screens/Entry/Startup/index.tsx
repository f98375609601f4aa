import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText, BrandMark, Button, Column, NightBackdrop } from '../../../components/atoms';
import { useGetProfileQuery } from '../../../store/api/accountApi';
import { useGetAreasQuery } from '../../../store/api/testsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { restoreSession } from '../../../store/session/sessionThunks';
import { BRAND_COLORS, GUTTER } from '../../../theme';

/** Shown while the session is restored and, after a first sign-in, until the account has loaded. */
export function StartupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const sessionStatus = useAppSelector((state) => state.session.status);
  const skip = sessionStatus !== 'signedIn';
  const queries = [useGetProfileQuery(undefined, { skip }), useGetAreasQuery(undefined, { skip })];
  const failedQueries = queries.filter(({ error, isFetching }) => error && !isFetching);

  const errorMessage =
    sessionStatus === 'restoreFailed'
      ? "Droplight couldn't read its data on this phone."
      : failedQueries[0]?.error?.message;

  function handleRetry(): void {
    if (sessionStatus === 'restoreFailed') void dispatch(restoreSession());
    for (const query of failedQueries) void query.refetch();
  }

  return (
    <Column isFlexible align="center" justify="center" gap={20} style={{ padding: 2 * GUTTER }}>
      <NightBackdrop />
      <BrandMark size={96} />
      {errorMessage ? (
        <>
          <AppText role="alert" color="white" align="center">
            {errorMessage}
          </AppText>
          <Button label="Retry" icon="refresh" onPress={handleRetry} />
        </>
      ) : (
        <ActivityIndicator accessible accessibilityLabel="Loading" color={BRAND_COLORS.lime} />
      )}
    </Column>
  );
}
