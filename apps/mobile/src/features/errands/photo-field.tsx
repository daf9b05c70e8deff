import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ApiError } from '../../api/api-error.ts';
import type { ApiMutation } from '../../api/mutations.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { useServices } from '../../platform/services.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { OrderPhoto } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Field } from '../../ui/text-field.tsx';
import { useErrandTexts } from './texts.ts';

const PHOTO_SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

export function ErrandPhoto({ photoId }: { photoId: string }): ReactNode {
  const translate = useErrandTexts();
  return <OrderPhoto photoUrl={`/photos/${photoId}`} label={translate('photoPreview')} />;
}

interface PhotoFieldProps {
  /** Empty if there is no photo. */
  photoId: string;
  upload: ApiMutation<'POST /photos'>;
  onChange: (photoId: string) => void;
}

/** Uploads the photo as soon as it is picked, so that the draft needs to keep only its id. */
export function PhotoField({ photoId, upload, onChange }: PhotoFieldProps): ReactNode {
  const translate = useErrandTexts();
  const translateError = useErrorTexts();
  const describeError = useDescribeError();
  const { photoPicker } = useServices();
  const [errorText, setErrorText] = useState<string>();

  async function addPhoto(source: 'camera' | 'library'): Promise<void> {
    setErrorText(undefined);
    try {
      const photo = await photoPicker.pickPhoto(source);
      if (photo === 'denied') setErrorText(translate('photoDenied'));
      else if (photo !== 'cancelled') onChange((await upload.mutateAsync({ body: photo.bytes })).id);
    } catch (error) {
      setErrorText(error instanceof ApiError ? describeError(error) : translateError('invalid_image'));
    }
  }

  return (
    <Field label={translate('photo')} error={errorText}>
      {photoId ? (
        <Stack>
          <ErrandPhoto photoId={photoId} />
          <Stack style={{ position: 'absolute', top: 8, right: 8 }}>
            <IconButton icon={X} variant="floating" label={translate('removePhoto')} onPress={() => onChange('')} />
          </Stack>
        </Stack>
      ) : (
        <Row gap={8}>
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              size="small"
              flex={1}
              icon={icon}
              label={translate(`photo.${source}`)}
              isLoading={upload.isPending}
              onPress={() => void addPhoto(source)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
