import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';
import { useColors } from '@/hooks/app/useTheme';

interface QrCodeProps extends Pick<QRCodeProps, 'getRef'> {
  label: string;
  value: string;
  size: number;
}

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ label, value, size, getRef }: QrCodeProps): ReactNode {
  const { onAccent, white } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-2xl border border-border bg-white"
    >
      <QRCode
        value={value}
        size={size}
        quietZone={size / 9}
        color={onAccent}
        backgroundColor={white}
        getRef={getRef}
      />
    </View>
  );
}
