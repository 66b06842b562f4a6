import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TONES } from '../../theme/colors';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Tile } from './Tile';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'warning',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Tile size={size} backgroundColor={colors[TONES[tone].surface]}>
      <Icon icon={icon} color={TONES[tone].text} size={size / 2} />
    </Tile>
  );
}
