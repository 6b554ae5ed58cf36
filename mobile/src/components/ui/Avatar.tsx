import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeededColor } from '@/constants/colors';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** The id of the person or group, which picks the color. */
  seed: string;
  name: string;
  /** Replaces the initial. */
  icon?: LucideIcon;
  imageUrl?: string | null;
  size?: number;
}

export function Avatar({ seed, name, icon, imageUrl, size = 40 }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <Gradient color={getSeededColor(seed)} />
      {icon ? (
        <Icon icon={icon} color="onDark" size={size * 0.46} />
      ) : (
        <Text
          variant="bodyStrong"
          color="onDark"
          maxScale={1}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase()}
        </Text>
      )}
      {imageUrl ? <Image source={imageUrl} recyclingKey={seed} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
