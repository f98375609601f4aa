import { Fragment, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText, BrandMark, Card, Column, Divider, Row } from '../../../components/atoms';
import { InlineError, MenuRow, SectionHeading } from '../../../components/molecules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { FactRow } from '../shared/FactRow';
import { SettingsLayout } from '../shared/SettingsLayout';
import { LIBRARIES_BY_LICENSE } from './licenses';

export function AboutScreen(): ReactElement {
  const { apiUrl } = useServices();
  const openPage = useAsyncAction((path: string) => Linking.openURL(apiUrl + path));

  return (
    <SettingsLayout title="About">
      <Card gap={14}>
        <Row gap={12}>
          <BrandMark size={56} />
          <Column isFlexible>
            <AppText variant="title">Droplight</AppText>
            <AppText variant="caption">A study aid for the A1 to A8 tests</AppText>
          </Column>
        </Row>
        <Divider />
        <FactRow
          icon="shield"
          tone="soft"
          title="Independent"
          detail="Droplight is not affiliated with or endorsed by the National Institute for Automotive Service Excellence. ASE is its registered mark."
        />
        <Divider />
        <FactRow
          icon="sparkle"
          tone="ai"
          title="Model-written and model-reviewed"
          detail="AI models wrote the questions, cards and cases, and AI models reviewed them. They can be wrong, so report what looks off. On a real vehicle, follow the maker's service information."
        />
      </Card>
      <MenuRow icon="lock" title="Privacy policy" onPress={() => openPage.run('/privacy')} />
      <MenuRow icon="document" title="Terms of use" onPress={() => openPage.run('/terms')} />
      {openPage.error && <InlineError message="That page didn't open. Try again." />}
      <SectionHeading title="Licenses" />
      <Card gap={8}>
        <AppText variant="strong">Font: SIL Open Font License 1.1</AppText>
        <AppText variant="caption">
          Bricolage Grotesque. Copyright 2022 The Bricolage Grotesque Project Authors.
        </AppText>
        {Object.entries(LIBRARIES_BY_LICENSE).map(([license, names]) => (
          <Fragment key={license}>
            <Divider />
            <AppText variant="strong">{`Libraries: ${license} license`}</AppText>
            <AppText variant="caption">{names.join('\n')}</AppText>
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption">
        These libraries bring in other components, each under its own license.
      </AppText>
    </SettingsLayout>
  );
}
