import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useApiMutation } from '../api/mutations.ts';
import { useQueuedMutation } from '../api/queued-mutations.ts';
import { defineTexts } from '../i18n/i18n.ts';
import { useServices, type Photo } from '../platform/services.ts';
import { Button, IconButton, type ButtonProps } from './button.tsx';
import type { FormFieldProps } from './form-fields.tsx';
import { OrderPhoto } from './images.tsx';
import { Card, Row, Stack } from './layout.tsx';
import { ListRow } from './list-row.tsx';
import { ErrorNotice, Notice } from './notice.tsx';
import { Field } from './text-field.tsx';
import { useShowErrorToast } from './toast.tsx';
import { useOpenSettingsAction } from './use-open-settings-action.ts';

const usePhotoTexts = defineTexts('photoField', {
  en: {
    camera: 'Take photo',
    library: 'Choose photo',
    remove: 'Remove photo',
    denied: 'Allow access to the camera and photos to add one.',
    attached: 'Photo attached',
    retry: 'Upload again',
  },
  es: {
    camera: 'Tomar foto',
    library: 'Elegir foto',
    remove: 'Quitar foto',
    denied: 'Permite el acceso a la cámara y a tus fotos para agregar una.',
    attached: 'Foto adjunta',
    retry: 'Subir de nuevo',
  },
});

const SOURCE_ICONS = { camera: Camera, library: Images };
type PhotoSource = keyof typeof SOURCE_ICONS;

interface PhotoSourceButtonsProps extends Pick<ButtonProps, 'size' | 'isLoading'> {
  sources: readonly PhotoSource[];
  onPick: (photo: Photo) => void;
}

/** One button per source, and a notice if the permission is denied. */
export function PhotoSourceButtons({ sources, onPick, ...buttonProps }: PhotoSourceButtonsProps): ReactNode {
  const translate = usePhotoTexts();
  const { photoPicker } = useServices();
  const showErrorToast = useShowErrorToast();
  const [isDenied, setIsDenied] = useState(false);
  const openSettingsAction = useOpenSettingsAction(() => setIsDenied(false));

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source);
    setIsDenied(result === 'denied');
    if (typeof result === 'object') onPick(result);
  }

  return (
    <>
      <Row gap={8}>
        {sources.map((source) => (
          <Button
            key={source}
            flex={1}
            variant="secondary"
            icon={SOURCE_ICONS[source]}
            label={translate(source)}
            onPress={() => void pickPhoto(source).catch(showErrorToast)}
            {...buttonProps}
          />
        ))}
      </Row>
      {isDenied && <Notice tone="highlight" message={translate('denied')} action={openSettingsAction} />}
    </>
  );
}

interface PhotoFieldProps {
  label: string;
  hint?: string;
  error?: string;
  sources: readonly PhotoSource[];
  /** If set, the upload is a queued write of this group, and `value` may only be used in another queued write. */
  queueGroup?: string;
  /** The id of the uploaded photo. */
  value: string | null;
  onChange: (photoId: string | null) => void;
}

/** Picks a photo, uploads it at once and previews it. */
export function PhotoField({ sources, queueGroup, value, onChange, ...fieldProps }: PhotoFieldProps): ReactNode {
  const translate = usePhotoTexts();
  const [localUri, setLocalUri] = useState<string>();
  const onSuccess = ({ id }: { id: string }): void => onChange(id);
  const directUpload = useApiMutation('POST /photos', { onSuccess });
  const queuedUpload = useQueuedMutation('POST /photos', {
    describe: () => ({ label: fieldProps.label, group: queueGroup }),
    onSuccess,
  });
  const upload = queueGroup ? queuedUpload : directUpload;

  function uploadPhoto({ uri, bytes }: Photo): void {
    setLocalUri(uri);
    upload.mutate({ body: bytes });
  }

  return (
    <Field {...fieldProps}>
      {value ? (
        <Stack>
          {queueGroup && !localUri ? (
            <Card>
              <ListRow icon={Camera} title={translate('attached')} />
            </Card>
          ) : (
            <OrderPhoto photoUrl={`/photos/${value}`} localUri={localUri} label={fieldProps.label} />
          )}
          <Stack style={{ position: 'absolute', top: 8, right: 8 }}>
            <IconButton
              icon={Trash}
              variant="floating"
              size="large"
              label={translate('remove')}
              onPress={() => onChange(null)}
            />
          </Stack>
        </Stack>
      ) : (
        <PhotoSourceButtons sources={sources} size="small" isLoading={upload.isPending} onPick={uploadPhoto} />
      )}
      {upload.isError && (
        <ErrorNotice
          error={upload.error}
          action={{ label: translate('retry'), onPress: () => upload.mutate(upload.variables) }}
        />
      )}
    </Field>
  );
}

/** The form's value is the photo's id, or the empty string. */
export function FormPhotoField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output> & Pick<PhotoFieldProps, 'label' | 'hint' | 'sources' | 'queueGroup'>): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <PhotoField {...fieldProps} value={value} error={error?.message} onChange={(photoId) => onChange(photoId ?? '')} />
  );
}
