import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionLabel({
  children,
  className = '',
}: {
  children: string;
  className?: string;
}): ReactNode {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textMuted"
      className={`uppercase tracking-wider ${className}`}
    >
      {children}
    </Text>
  );
}
