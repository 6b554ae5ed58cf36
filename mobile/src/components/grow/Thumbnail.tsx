import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeededColor } from '@/constants/colors';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';

interface ThumbnailProps {
  url: string | null;
  /** Selects the color behind `icon`, which shows while the image is missing, loading or broken. */
  source: string;
  icon: LucideIcon;
  iconSize?: number;
  /** Gives the size and the radius. */
  className: string;
  children?: ReactNode;
}

export function Thumbnail({
  url,
  source,
  icon,
  iconSize = 26,
  className,
  children,
}: ThumbnailProps): ReactNode {
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden ${className}`}>
      <Gradient color={getSeededColor(source)} />
      <Icon icon={icon} color="onDark" size={iconSize} />
      {url ? (
        <Image source={url} recyclingKey={url} transition={150} style={StyleSheet.absoluteFill} />
      ) : null}
      {children}
    </View>
  );
}
