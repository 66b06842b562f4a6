import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getAvatarColors } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { AppText } from './ui/AppText';
import { IconTile } from './ui/IconTile';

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
  const [initial] = name.normalize().toUpperCase();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.27,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: surface,
      }}
    >
      <AppText
        variant={size >= 48 ? 'title' : 'bodyStrong'}
        allowFontScaling={false}
        style={{ color: text }}
      >
        {initial}
      </AppText>
    </View>
  );
}
