import { buildInviteLink, formatInviteCode, type Invite } from '@ambo/core/groups/inviteCode';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useServices } from '@/hooks/app/useRuntime';
import { showToast } from '@/services/device/toast';
import { Button } from './Button';
import { Card } from './Card';
import { QrCode } from './QrCode';
import { QrSheet } from './QrSheet';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface QrCardProps {
  invite: Invite;
  /** The name of the group or person, which titles the enlarged code. */
  name: string;
  /** The sentence that is shared before the link. */
  shareMessage: string;
  /** Puts a large code above the text. */
  isStacked?: boolean;
  /** Actions, shown under Share. */
  children?: ReactNode;
}

/** An invite as a QR code that enlarges on a tap, a code that copies on a tap, and a Share button. */
export function QrCard({ invite, name, shareMessage, isStacked, children }: QrCardProps): ReactNode {
  const { t } = useTranslation();
  const link = buildInviteLink(useServices().siteUrl, invite);
  const isColumn = useIsLayoutCramped() || isStacked;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const shareLink = useMutation({ mutationFn: () => Share.share({ message: `${shareMessage}\n${link}` }) });
  const copyCode = useMutation({
    mutationFn: () => setStringAsync(invite.code),
    onSuccess: () => showToast(t('common.copied')),
  });

  return (
    <Card className={`gap-4 p-4 ${isColumn ? '' : 'flex-row items-center'}`}>
      <Touchable aria-label={t('groups.qr.enlarge')} onPress={() => setIsEnlarged(true)}>
        <QrCode label={t('groups.qr.label', { name })} value={link} size={isColumn ? 210 : 132} />
      </Touchable>
      <View className={isColumn ? 'gap-1' : 'flex-1 gap-1'}>
        <Touchable
          aria-label={t('groups.qr.copy', { code: [...invite.code].join(' ') })}
          onPress={() => copyCode.mutate()}
          className={`min-h-11 pb-1 ${isColumn ? 'items-center' : ''}`}
        >
          <SectionLabel>{t(`groups.codeEntry.${invite.kind}.label`)}</SectionLabel>
          <Text variant="headline" maxScale={MAX_BAR_TEXT_SCALE} className="tracking-widest">
            {formatInviteCode(invite.code)}
          </Text>
        </Touchable>
        <Button label={t('common.share')} icon={ShareIcon} size="small" onPress={() => shareLink.mutate()} />
        {children}
      </View>
      {isEnlarged && (
        <QrSheet name={name} link={link} code={invite.code} onClose={() => setIsEnlarged(false)} />
      )}
    </Card>
  );
}
