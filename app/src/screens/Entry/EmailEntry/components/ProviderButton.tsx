import type { ProviderName } from '@droplight/core/contract/identity';
import { PROVIDER_LABELS } from '@droplight/core/rules/providers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../../../components/atoms';
import { RADII, useAppTheme } from '../../../../theme';
import { DARK_PROVIDER_COLORS, LIGHT_PROVIDER_COLORS } from '../../../../theme/providerColors';
import { ProviderLogo } from './ProviderLogo';

interface ProviderButtonProps {
  provider: ProviderName;
  onPress: () => void;
}

export function ProviderButton({ provider, onPress }: ProviderButtonProps): ReactElement {
  const palette = useAppTheme().isDark ? DARK_PROVIDER_COLORS : LIGHT_PROVIDER_COLORS;
  const { fill, outline, ink } = palette[provider];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: outline }]}
    >
      <ProviderLogo provider={provider} ink={ink} />
      <AppText variant="question" align="center" style={[styles.label, { color: ink }]}>
        {`Continue with ${PROVIDER_LABELS[provider]}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
