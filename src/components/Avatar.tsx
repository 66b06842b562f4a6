import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { getAvatarColors } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { AppText } from './ui/AppText';
import { IconTile } from './ui/IconTile';
import { Tile } from './ui/Tile';

/** A flag is two code points. */
const FIRST_CHARACTER = /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)/u;

interface AvatarProps {
  /** Null for an unreadable name. */
  name: string | null;
  size: number;
}

export function Avatar({ name, size }: AvatarProps): ReactElement {
  const { scheme } = useTheme();
  if (name === null) {
    return <IconTile icon={ShieldAlert} tone="danger" size={size} />;
  }
  const { text, surface } = getAvatarColors(name, scheme);
  const initial = FIRST_CHARACTER.exec(name.normalize().toUpperCase())?.[0];
  return (
    <Tile size={size} backgroundColor={surface}>
      <AppText
        variant={size >= 48 ? 'title' : 'bodyStrong'}
        allowFontScaling={false}
        style={{ color: text }}
      >
        {initial}
      </AppText>
    </Tile>
  );
}
