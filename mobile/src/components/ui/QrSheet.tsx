import { formatInviteCode } from '@ambo/core/groups/inviteCode';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { sharePng } from '@/services/media/sharePng';
import { Button } from './Button';
import { QrCode } from './QrCode';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface QrSheetProps {
  name: string;
  link: string;
  code: string;
  onClose: () => void;
}

/** A QR code large enough to hold up to a room, which can be shared as a picture for printing. */
export function QrSheet({ name, link, code, onClose }: QrSheetProps): ReactNode {
  const { t } = useTranslation();
  const svg = useRef<Svg>(null);
  const shareImage = useMutation({
    mutationFn: async () => {
      const base64 = await new Promise<string>((resolve) => svg.current?.toDataURL(resolve));
      await sharePng(`ambo-${code}.png`, base64);
    },
  });

  return (
    <Sheet title={name} onClose={onClose}>
      <QrCode
        label={t('groups.qr.label', { name })}
        value={link}
        size={276}
        getRef={(instance) => void (svg.current = instance)}
      />
      <Text variant="headline" maxScale={MAX_BAR_TEXT_SCALE} className="text-center tracking-widest">
        {formatInviteCode(code)}
      </Text>
      <Button
        label={t('groups.qr.shareImage')}
        icon={Printer}
        variant="secondary"
        onPress={() => shareImage.mutate()}
      />
    </Sheet>
  );
}
