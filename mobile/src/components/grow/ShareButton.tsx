import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorToken } from '@/constants/colors';
import { useShareLink } from '@/hooks/grow/useLinkActions';
import { IconButton } from '../ui/IconButton';

interface ShareButtonProps {
  title: string;
  url: string;
  color?: ColorToken;
  className?: string;
}

export function ShareButton({ title, url, color = 'textMuted', className }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  return (
    <IconButton
      icon={Share}
      label={t('grow.shareItem', { title })}
      color={color}
      size={20}
      onPress={() => shareLink({ title, url })}
      className={className}
    />
  );
}
