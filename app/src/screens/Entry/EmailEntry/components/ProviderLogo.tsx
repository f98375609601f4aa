import type { ProviderName } from '@droplight/core/contract/identity';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { GOOGLE_LOGO_COLORS } from '../../../../theme/providerColors';

const APPLE_PATH =
  'M12.2 6.6c1 0 2.4-1.1 4.3-1 1.7.1 3.2.8 4.3 2.3-1.6 1-2.6 2.5-2.6 4.5 0 2.2 1.3 4 3.2 4.8' +
  '-1 2.7-3 5.8-5.1 5.8-1.5 0-2.2-.9-4-.9s-2.6.9-4 .9C5.6 23 2.6 17.7 2.6 12.9' +
  'c0-4.7 2.9-7.2 5.7-7.2 1.6 0 3 .9 3.9.9z' +
  'M12 5.3C11.8 2.7 14 .2 16.6 0c.3 2.7-1.9 5.4-4.6 5.3z';

interface ProviderLogoProps {
  provider: ProviderName;
  /** The color of Apple's logo. Google's always has its own four. */
  ink: string;
}

export function ProviderLogo({ provider, ink }: ProviderLogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={20} height={20} viewBox="0 0 24 24">
        {provider === 'apple' ? (
          <Path d={APPLE_PATH} fill={ink} />
        ) : (
          <G fill="none" strokeWidth={4.6}>
            <Path d="M18.5 4.8A9.7 9.7 0 0 0 3.3 7.7" stroke={GOOGLE_LOGO_COLORS.red} />
            <Path d="M3.4 7.5a9.7 9.7 0 0 0 0 9" stroke={GOOGLE_LOGO_COLORS.yellow} />
            <Path d="M3.3 16.3a9.7 9.7 0 0 0 15 3.1" stroke={GOOGLE_LOGO_COLORS.green} />
            <Path d="M18.1 19.5a9.7 9.7 0 0 0 3.5-7.3H12" stroke={GOOGLE_LOGO_COLORS.blue} />
          </G>
        )}
      </Svg>
    </View>
  );
}
