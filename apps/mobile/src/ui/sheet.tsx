import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { useServices } from '../platform/services.ts';
import { IconButton } from './button.tsx';
import { Row, Stack } from './layout.tsx';
import { PinnedFooter } from './pinned-footer.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { useSheetRegistration } from './open-sheets.ts';
import { Heading } from './text.tsx';
import { CONTENT_WIDTHS, SCREEN_MARGIN, useColors, useIsWideLayout } from './theme.ts';
import { ToastOutlet } from './toast.tsx';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A modal that is open while mounted: a bottom sheet on phones, a centred dialog in the wide layout. iOS presents
 * one modal at a time, so close a sheet before opening a dialog, or render the second sheet inside the first.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const translate = useCommonTexts();
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const { bottom } = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration();
  const { watchCloseRequests } = useServices();
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => watchCloseRequests?.(() => closeSheet()), [watchCloseRequests]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default on iOS is portrait only, whatever the app's orientation.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      // react-native-web removes a covered modal's role but leaves its content in the accessibility tree.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: isWideLayout ? 'center' : 'flex-end',
          backgroundColor: colors.scrim,
        }}
      >
        <Stack
          background="raised"
          radius="sheet"
          style={[
            { zIndex: 1, width: '100%', maxWidth: CONTENT_WIDTHS.narrow, maxHeight: '90%' },
            !isWideLayout && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, paddingBottom: bottom },
          ]}
        >
          <Row gap={12} padding={SCREEN_MARGIN} style={{ paddingBottom: 8 }}>
            <Heading flex={1}>{title}</Heading>
            <IconButton icon={X} label={translate('close')} onPress={onClose} />
          </Row>
          <ScrollArea
            contentContainerStyle={{ gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
          >
            {children}
          </ScrollArea>
          <ToastOutlet isActive={!isCovered} />
          {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
        </Stack>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
