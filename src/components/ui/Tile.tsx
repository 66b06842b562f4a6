import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface TileProps {
  size: number;
  backgroundColor: string;
  children: ReactNode;
}

/** A decorative rounded square with centred content. */
export function Tile({
  size,
  backgroundColor,
  children,
}: TileProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.27,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      {children}
    </View>
  );
}
