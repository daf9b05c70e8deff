import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useDescribeError } from '../i18n/describe-error.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Touchable } from './layout.tsx';
import { Text } from './text.tsx';
import { TONES, useTouchTargetSize, type Tone } from './theme.ts';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

/** An inline message that screen readers announce when it appears. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { background, color } = TONES[tone];
  const minHeight = useTouchTargetSize();
  return (
    <Row background={background} radius="control" paddingX={12} gap={10}>
      <Icon icon={icon ?? (tone === 'danger' ? CircleAlert : Info)} color={color} size={18} />
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="captionStrong"
        color={color}
        flex={1}
        style={{ paddingVertical: 12 }}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} justify="center" style={{ minHeight, maxWidth: '40%' }}>
          <Text variant="captionStrong" color={color} style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Renders nothing if `error` is null or undefined. */
export function ErrorNotice({ error, action }: { error: unknown; action?: Action }): ReactNode {
  const describeError = useDescribeError();
  return error ? <Notice tone="danger" message={describeError(error)} action={action} /> : null;
}
