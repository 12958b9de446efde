import { CameraView, useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { prepareQrReader } from '@/lib/qr-reader/prepare-qr-reader';

/** Asks for the camera when it mounts, and calls `onScan` for every frame that shows a QR code. */
export function QrCameraSection({ onScan }: { onScan(text: string): void }): ReactElement {
  const { t } = useTranslation();
  const [permission] = useCameraPermissions({ request: true });
  const [readerState, setReaderState] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    prepareQrReader().then(
      () => setReaderState('ready'),
      () => setReaderState('failed'),
    );
  }, []);

  if (permission?.granted === false || readerState === 'failed') {
    return <Notice icon={CameraOff} message={t('desk.scan.noCamera')} />;
  }
  return (
    <View className="h-64 items-center justify-center overflow-hidden rounded-2xl bg-scrim">
      {permission?.granted && readerState === 'ready' && (
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setReaderState('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="h-48 w-48 rounded-2xl border-2 border-link" />
    </View>
  );
}
