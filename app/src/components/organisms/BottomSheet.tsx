import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, createThemedStyles, GUTTER, RADII, type ToneName } from '../../theme';
import { AppText, Column, Divider, IconButton, IconTile, Row, type IconName } from '../atoms';
import { BottomBar } from '../molecules';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: ToneName;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** It is open while mounted. */
export function BottomSheet({
  title,
  subtitle,
  icon,
  tone = 'soft',
  onClose,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <View style={[styles.sheet, !footer && { paddingBottom: insets.bottom }]}>
        <Row gap={12} style={styles.heading}>
          <IconTile icon={icon} tone={tone} size={32} />
          <Column isFlexible>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
          </Column>
          <IconButton icon="close" label="Close" size={20} onPress={onClose} />
        </Row>
        <Divider />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <BottomBar>{footer}</BottomBar>}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    ...CONTENT_COLUMN,
    maxHeight: '88%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  heading: { paddingVertical: 10, paddingLeft: GUTTER, paddingRight: 4 },
  content: { padding: GUTTER, gap: 12 },
}));
