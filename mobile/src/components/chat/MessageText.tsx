import type { ReactNode } from 'react';
import { useOpenUrl } from '@/hooks/app/useOpenUrl';
import { splitLinks } from '@/services/chat/messageLinks';
import { Text } from '../ui/Text';

interface MessageTextProps {
  text: string;
  isOnDark: boolean;
}

function Link({ text, url, isOnDark }: MessageTextProps & { url: string }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Text
      role="link"
      color={isOnDark ? 'onDarkAccent' : 'accentText'}
      className="underline"
      onPress={() => openUrl(url)}
    >
      {text}
    </Text>
  );
}

export function MessageText({ text, isOnDark }: MessageTextProps): ReactNode {
  return (
    <Text color={isOnDark ? 'onDark' : 'text'} className="shrink">
      {splitLinks(text).map((segment, index) =>
        segment.url ? (
          <Link key={index} text={segment.text} url={segment.url} isOnDark={isOnDark} />
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
