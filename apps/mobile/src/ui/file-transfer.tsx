import type { RouteInput } from '@superapp/domain/contract/index.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload, type DownloadRouteKey } from '../api/files.ts';
import { defineTexts } from '../i18n/i18n.ts';
import { Button, type ButtonProps } from './button.tsx';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { useShowErrorToast } from './toast.tsx';

const useTransferTexts = defineTexts('fileTransfer', {
  en: { export: 'Export CSV', uploading: 'Uploading… {{percent}}%', processing: 'Processing the file…' },
  es: { export: 'Exportar CSV', uploading: 'Subiendo… {{percent}}%', processing: 'Procesando el archivo…' },
});

interface DownloadButtonProps<Key extends DownloadRouteKey> extends Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'flex'>
> {
  routeKey: Key;
  input: RouteInput<Key>;
  fileName: string;
}

export function DownloadButton<Key extends DownloadRouteKey>({
  routeKey,
  input,
  fileName,
  ...buttonProps
}: DownloadButtonProps<Key>): ReactNode {
  const translate = useTransferTexts();
  const download = useDownload(routeKey, fileName, { onError: useShowErrorToast() });
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Download}
      label={translate('export')}
      {...buttonProps}
      isLoading={download.isPending}
      onPress={() => download.mutate(input)}
    />
  );
}

/** `progress` is the fraction that `useUpload` reports. */
export function UploadProgress({ progress }: { progress: number }): ReactNode {
  const translate = useTransferTexts();
  const percent = Math.floor(progress * 100);
  const label = progress < 1 ? translate('uploading', { percent }) : translate('processing');
  return (
    <Stack
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={8}
    >
      <Stack background="border" radius="pill">
        <Stack background="primary" radius="pill" style={{ width: `${percent}%`, height: 8 }} />
      </Stack>
      <Text variant="caption" isNumeric>
        {label}
      </Text>
    </Stack>
  );
}
