import type { ReactNode } from 'react';
import type { ColorToken } from '@/constants/colors';
import { Text } from '../ui/Text';

export function SourceLabel({
  source,
  color = 'accentText',
}: {
  source: string;
  color?: ColorToken;
}): ReactNode {
  return (
    <Text variant="smallStrong" color={color} numberOfLines={1} className="uppercase tracking-wider">
      {source}
    </Text>
  );
}
