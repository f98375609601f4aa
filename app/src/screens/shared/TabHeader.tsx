import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Avatar, BrandMark, Row, Touchable } from '../../components/atoms';
import { TopBar } from '../../components/molecules';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetProfileQuery } from '../../store/api/accountApi';
import { GUTTER, MIN_TOUCH_TARGET } from '../../theme';
import { StreakPill } from './StreakPill';

export function TabHeader(): ReactElement {
  const navigation = useStackNavigation();
  const { data: profile } = useGetProfileQuery();
  return (
    <TopBar>
      <Row gap={10} style={styles.row}>
        <BrandMark size={34} />
        <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2} isFlexible>
          Droplight
        </AppText>
        <Row>
          <StreakPill />
          <Touchable
            aria-label="Settings"
            onPress={() => navigation.navigate('Settings')}
            style={styles.avatar}
          >
            <Avatar name={profile?.displayName ?? ''} />
          </Touchable>
        </Row>
      </Row>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: GUTTER },
  avatar: { width: MIN_TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
