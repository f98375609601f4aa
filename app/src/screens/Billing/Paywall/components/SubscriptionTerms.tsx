import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText, Button, Column, Row } from '../../../../components/atoms';
import { InlineError } from '../../../../components/molecules';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useServices } from '../../../../hooks/useServices';

export function SubscriptionTerms(): ReactElement {
  const { apiUrl } = useServices();
  const openPage = useAsyncAction((path: string) => Linking.openURL(apiUrl + path));
  return (
    <Column>
      <AppText variant="caption" align="center">
        Your store account is charged when you subscribe and at each renewal. Pro renews
        automatically unless you cancel at least 24 hours before the period ends. After you cancel,
        you keep Pro until that date.
      </AppText>
      <Row gap={12} justify="center" isWrapping>
        <Button label="Terms of Use" variant="link" onPress={() => openPage.run('/terms')} />
        <Button label="Privacy Policy" variant="link" onPress={() => openPage.run('/privacy')} />
      </Row>
      {openPage.error && <InlineError message={openPage.error.message} />}
    </Column>
  );
}
