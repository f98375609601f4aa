import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, RADII, type ToneName } from '../../theme';
import { AppText, Button, Column, IconTile, type ButtonProps, type IconName } from '../atoms';
import { Overlay } from './Overlay';

interface DialogProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message?: string;
  /** Shown above the dismiss button. */
  actions?: ButtonProps[];
  dismissLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A confirmation, or an explainer when it has no `actions`. It is open while mounted. */
export function Dialog({
  icon,
  tone = 'soft',
  title,
  message,
  actions = [],
  dismissLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} placement="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column align="center" gap={10}>
            <IconTile icon={icon} tone={tone} size={52} isRound />
            <AppText role="heading" variant="screenTitle" align="center">
              {title}
            </AppText>
            {message !== undefined && <AppText align="center">{message}</AppText>}
          </Column>
          {children}
          <Column gap={8}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              label={dismissLabel}
              variant={actions.length > 0 ? 'neutral' : 'strong'}
              onPress={onClose}
            />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: 16 },
}));
