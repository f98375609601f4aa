import type { Profile } from '@droplight/core/contract/profile';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/atoms';
import { MenuRow, SectionHeading } from '../../../components/molecules';
import { usePlan } from '../../../hooks/usePlan';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetProfileQuery } from '../../../store/api/accountApi';
import { SettingsLayout } from '../shared/SettingsLayout';
import { OfflineSection } from './components/OfflineSection';
import { ProfileCard } from './components/ProfileCard';
import { RefusedSection } from './components/RefusedSection';
import { SignOutDialog } from './components/SignOutDialog';
import { StudyPlanSection } from './components/StudyPlanSection';

function describePassword({ email, hasPassword }: Profile): string {
  if (email === null) return 'Not needed: you sign in with Apple or Google';
  return hasPassword ? 'Change it with an emailed code' : 'Set one to sign in without a code';
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { data: profile } = useGetProfileQuery();
  const plan = usePlan();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  if (!profile) return null;
  const { email } = profile;

  return (
    <SettingsLayout title="Settings">
      <ProfileCard profile={profile} plan={plan} />
      <RefusedSection />
      <StudyPlanSection profile={profile} />
      <OfflineSection />
      <SectionHeading title="Account" />
      <MenuRow
        icon="user"
        title="Profile"
        detail="Your display name and role"
        onPress={() => navigation.navigate('ProfileDetails')}
      />
      <MenuRow
        icon="lock"
        title="Password"
        detail={describePassword(profile)}
        isDisabled={email === null}
        onPress={() => email && navigation.navigate('PasswordSetup', { email })}
      />
      <MenuRow
        icon="crown"
        tone="soft"
        title="Plan"
        detail={plan === 'pro' ? 'Pro. Manage your subscription' : 'Free. See what Pro adds'}
        onPress={() => navigation.navigate('Paywall', {})}
      />
      <MenuRow
        icon="info"
        title="About"
        detail="Our content, privacy, terms and licenses"
        onPress={() => navigation.navigate('About')}
      />
      <Button
        label="Sign out"
        variant="outline"
        icon="signOut"
        onPress={() => setIsSignOutOpen(true)}
      />
      <Button
        label="Delete account"
        variant="danger"
        icon="trash"
        onPress={() => navigation.navigate('AccountDeletion')}
      />
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </SettingsLayout>
  );
}
