import type { Profile } from '@droplight/core/contract/profile';
import type { Plan } from '@droplight/core/rules/allowances';
import type { ReactElement } from 'react';
import { AppText, Avatar, Card, Column, Row, Tag } from '../../../../components/atoms';
import { ROLE_OPTIONS } from '../../../shared/profileFields/RoleField';

export function ProfileCard({ profile, plan }: { profile: Profile; plan: Plan }): ReactElement {
  const roleOption = ROLE_OPTIONS.find(({ role }) => role === profile.role);
  return (
    <Card padding={20}>
      <Column align="center">
        <Avatar name={profile.displayName} size={80} />
      </Column>
      <Column gap={2}>
        <AppText role="heading" variant="title" align="center">
          {profile.displayName}
        </AppText>
        {profile.email !== null && (
          <AppText variant="caption" align="center">
            {profile.email}
          </AppText>
        )}
      </Column>
      <Row gap={6} justify="center" isWrapping>
        {roleOption && <Tag label={roleOption.label} icon={roleOption.icon} />}
        {plan === 'pro' ? (
          <Tag label="Pro plan" tone="primary" icon="crown" />
        ) : (
          <Tag label="Free plan" />
        )}
      </Row>
    </Card>
  );
}
