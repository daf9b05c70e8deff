import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Platform, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { IconButton, type ButtonProps } from './button.tsx';
import { DeferredContent } from './deferred-content.tsx';
import { KeyboardAvoidingFrame } from './keyboard-avoiding-frame.tsx';
import { Row, Stack } from './layout.tsx';
import { useHasOpenSheet } from './open-sheets.ts';
import { PinnedFooter } from './pinned-footer.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { Heading, Text } from './text.tsx';
import { CONTENT_WIDTHS, SCREEN_MARGIN, useColors, useIsWideLayout } from './theme.ts';
import { ToastOutlet } from './toast.tsx';

/** While the screen is focused, `onBack` replaces the default action of Android's Back button and gesture. */
function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isEnabled = onBack !== undefined && Platform.OS !== 'web';
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

export function BackButton({
  variant = 'secondary',
  onPress,
}: Partial<Pick<ButtonProps, 'variant' | 'onPress'>>): ReactNode {
  const translate = useCommonTexts();
  const navigation = useNavigation();
  useSystemBack(onPress);
  return (
    <IconButton
      icon={ArrowLeft}
      variant={variant}
      label={translate('back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

/** Sets the browser tab's title. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}

function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The bottom safe-area inset, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return useIsTabScreen() && !isWideLayout ? 0 : bottom;
}

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Replaces the standard header. Null removes it. */
  header?: ReactNode;
  headerActions?: ReactNode;
  /** Replaces the back button's default action. */
  onBack?: () => void;
  /** Pinned at the bottom: the primary action, and the reason while it is disabled. */
  footer?: ReactNode;
  /** The content's maximum width. */
  width?: keyof typeof CONTENT_WIDTHS;
  /** Pass false if the content scrolls by itself, such as a `PagedList`. It then gets no margin either. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerActions,
  onBack,
}: Pick<ScreenProps, 'title' | 'subtitle' | 'headerActions' | 'onBack'>): ReactNode {
  const isTabScreen = useIsTabScreen();
  const navigation = useNavigation();
  const hasBackButton = onBack !== undefined || (!isTabScreen && navigation.canGoBack());
  return (
    <Row gap={12} paddingX={SCREEN_MARGIN} paddingY={12}>
      {hasBackButton && <BackButton onPress={onBack} />}
      <Stack flex={1}>
        <Heading variant={hasBackButton ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Heading>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      {headerActions}
    </Row>
  );
}

/** Shows the toast while the screen is focused and no sheet covers it. */
export function ScreenToastOutlet(): ReactNode {
  const hasOpenSheet = useHasOpenSheet();
  return <ToastOutlet isActive={useIsFocused() && !hasOpenSheet} />;
}

/** The frame of a screen: safe areas, header, scrolling content and a pinned footer that stays above the keyboard. */
export function Screen({
  title,
  subtitle,
  header,
  headerActions,
  onBack,
  footer,
  width = 'narrow',
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isWideLayout = useIsWideLayout();
  useScreenTitle(title);

  const columnStyle: ViewStyle = { width: '100%', maxWidth: CONTENT_WIDTHS[width], alignSelf: 'center' };
  const outerPadding = isWideLayout ? 8 : 0;
  const content = <DeferredContent>{children}</DeferredContent>;
  const standardHeader = (
    <ScreenHeader title={title} subtitle={subtitle} headerActions={headerActions} onBack={onBack} />
  );

  return (
    <KeyboardAvoidingFrame style={{ flex: 1, backgroundColor: colors.background }}>
      <Stack
        role="main"
        flex={1}
        paddingX={outerPadding}
        style={{ paddingTop: top + outerPadding, paddingBottom: bottomInset }}
      >
        <Stack style={columnStyle}>{header === undefined ? standardHeader : header}</Stack>
        {isScrollable ? (
          <ScrollArea
            contentContainerStyle={[
              columnStyle,
              { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 },
            ]}
          >
            {content}
          </ScrollArea>
        ) : (
          <Stack flex={1} style={columnStyle}>
            {content}
          </Stack>
        )}
        <ScreenToastOutlet />
        {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      </Stack>
    </KeyboardAvoidingFrame>
  );
}
