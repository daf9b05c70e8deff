import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useUpload } from '../../api/files.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { IconButton } from '../../ui/button.tsx';
import { UploadProgress } from '../../ui/file-transfer.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { PhotoSourceButtons } from '../../ui/photo-field.tsx';
import { Field } from '../../ui/text-field.tsx';

const SOURCES = ['camera', 'library'] as const;

interface ImageFieldProps {
  label: string;
  imageUrl: string | null;
  error?: string;
  onChange: (imageId: string | null) => void;
}

/** Picks, uploads and previews a public image of the merchant or of an item. */
export function ImageField({ label, imageUrl, error, onChange }: ImageFieldProps): ReactNode {
  const translateCommon = useCommonTexts();
  const upload = useUpload('POST /merchant/images', { onSuccess: ({ id }) => onChange(id) });
  return (
    <Field label={label} error={error}>
      {imageUrl ? (
        <Stack>
          <CatalogueImage imageUrl={imageUrl} fallback="store" style={{ height: 180 }} />
          <Stack style={{ position: 'absolute', top: 8, right: 8 }}>
            <IconButton
              icon={Trash}
              variant="floating"
              label={`${translateCommon('remove')}: ${label}`}
              onPress={() => onChange(null)}
            />
          </Stack>
        </Stack>
      ) : null}
      {upload.isPending ? (
        <UploadProgress progress={upload.progress} />
      ) : (
        <PhotoSourceButtons sources={SOURCES} size="small" onPick={({ bytes }) => upload.mutate({ body: bytes })} />
      )}
      {upload.isError && (
        <ErrorNotice
          error={upload.error}
          action={{ label: translateCommon('retry'), onPress: () => upload.mutate(upload.variables) }}
        />
      )}
    </Field>
  );
}
