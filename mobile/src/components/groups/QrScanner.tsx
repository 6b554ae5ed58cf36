import { type Invite, parseInviteLink } from '@ambo/core/groups/inviteCode';
import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/hooks/app/useRuntime';
import { showErrorToast } from '@/services/device/toast';

interface QrScannerProps {
  /** Runs at most once for each mount. */
  onScan: (invite: Invite) => void;
  onUnavailable: () => void;
}

/** The camera picture, filling its parent. The camera reports a code many times a second. */
export function QrScanner({ onScan, onUnavailable }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { siteUrl } = useServices();
  const hasScannedInvite = useRef(false);
  const refusedTexts = useRef(new Set<string>());

  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (hasScannedInvite.current || refusedTexts.current.has(data)) return;
    const invite = parseInviteLink(siteUrl, data);
    if (invite) {
      hasScannedInvite.current = true;
      void selectionAsync();
      onScan(invite);
    } else {
      refusedTexts.current.add(data);
      showErrorToast(t('groups.scanner.foreignCode'));
    }
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
      onMountError={onUnavailable}
    />
  );
}
