import type { ReactElement } from 'react';
import { useAppTheme, type ToneName } from '../../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';

interface IconTileProps {
  icon: IconName;
  tone: ToneName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 36, isRound }: IconTileProps): ReactElement {
  const { tint } = useAppTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.28) };
  return (
    <Column align="center" justify="center" style={[shape, { backgroundColor: tint }]}>
      <Icon name={icon} color={tone} size={Math.round(size * (isRound ? 0.46 : 0.58))} />
    </Column>
  );
}
