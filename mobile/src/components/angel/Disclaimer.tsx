import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HelpSheet } from './HelpSheet';

/** Stays on the screen in every state. The whole strip opens the help lines. */
export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsHelpOpen(true)}
        className="mx-5 mb-1 mt-3 min-h-11 flex-row items-center gap-2.5 rounded-tile bg-surface-muted px-3 py-2.5"
      >
        <Icon icon={Info} color="textMuted" size={18} />
        <Text variant="caption" color="textMuted" maxScale={MAX_BAR_TEXT_SCALE} className="flex-1">
          {t('angel.disclaimer')}{' '}
          <Text variant="captionStrong" maxScale={MAX_BAR_TEXT_SCALE} className="underline">
            {t('angel.help.title')}
          </Text>
        </Text>
      </Touchable>
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
