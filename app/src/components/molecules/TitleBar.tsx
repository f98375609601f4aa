import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../theme';
import { AppText, IconButton, Row } from '../atoms';
import { TopBar } from './TopBar';

interface TitleBarProps {
  title: string;
  onBack: () => void;
  /** Replaces the back chevron with a cross that has this accessible name. */
  closeLabel?: string;
  action?: ReactNode;
  /** Extra content below the title, such as a progress bar. */
  children?: ReactNode;
}

export function TitleBar({
  title,
  onBack,
  closeLabel,
  action,
  children,
}: TitleBarProps): ReactElement {
  return (
    <TopBar>
      <Row style={styles.row}>
        <IconButton
          icon={closeLabel ? 'close' : 'chevronLeft'}
          label={closeLabel ?? 'Back'}
          size={24}
          onPress={onBack}
        />
        <AppText
          role="heading"
          variant="screenTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          isFlexible
        >
          {title}
        </AppText>
        <View style={styles.actionSlot}>{action}</View>
      </Row>
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 4 },
  actionSlot: { minWidth: MIN_TOUCH_TARGET },
});
