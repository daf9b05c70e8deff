import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../platform/services.ts';
import { useSessionToken } from '../state/session.ts';
import { ILLUSTRATIONS } from './generated/illustrations.ts';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { RADII, useColors } from './theme.ts';

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** Decorative: hidden from screen readers. */
export const Illustration = memo(function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactNode {
  return (
    <Stack aria-hidden>
      <Image source={ILLUSTRATIONS[name]} alt="" style={{ width: size, height: size }} />
    </Stack>
  );
});

interface CatalogueImageProps {
  /** An `imageUrl` from the API. */
  imageUrl: string | null;
  /** Shown if there is no image. */
  fallback: IllustrationName;
  /** Sets the size and, optionally, another corner radius. */
  style: StyleProp<ViewStyle>;
}

export function CatalogueImage({ imageUrl, fallback, style }: CatalogueImageProps): ReactNode {
  const { apiUrl } = useServices();
  return (
    <Stack
      aria-hidden
      background="surface"
      radius="card"
      align="center"
      justify="center"
      style={[{ overflow: 'hidden' }, style]}
    >
      {imageUrl ? (
        <Image
          source={apiUrl + imageUrl}
          recyclingKey={imageUrl}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration name={fallback} size={32} />
      )}
    </Stack>
  );
}

/** A private photo of an order, requested with the session token unless the device has it at `localUri`. */
export function OrderPhoto({
  photoUrl,
  localUri,
  label,
}: {
  photoUrl: string;
  localUri?: string;
  label: string;
}): ReactNode {
  const { apiUrl } = useServices();
  const token = useSessionToken();
  return (
    <Image
      source={localUri ?? { uri: apiUrl + photoUrl, headers: { authorization: `Bearer ${token}` } }}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit="contain"
      style={{ height: 200, borderRadius: RADII.card, backgroundColor: useColors().surface }}
    />
  );
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0]);
  return (
    <Stack
      aria-hidden
      background="primaryTint"
      radius="pill"
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'heading' : 'label'} color="primary" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </Stack>
  );
}
