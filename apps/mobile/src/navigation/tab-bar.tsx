import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { CountBadge } from '../ui/badge.tsx';
import { Icon } from '../ui/icon.tsx';
import { Illustration } from '../ui/images.tsx';
import { Divider, Row, Stack, Touchable } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { COURIER_TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE, useColors, useIsWideLayout } from '../ui/theme.ts';
import type { TabDefinition } from './routes.ts';

const SIDEBAR_WIDTH = 232;
const RAIL_WIDTH = 88;
/** A narrower window, such as a tablet's, gets a rail of icons instead of the sidebar. */
const SIDEBAR_MIN_WINDOW_WIDTH = 1200;
const MIN_TAB_WIDTH = 68;

function TabBadge({ useBadgeCount }: { useBadgeCount: () => number }): ReactNode {
  return <CountBadge count={useBadgeCount()} position={{ top: -7, left: 13 }} />;
}

const TabButton = memo(function TabButton({
  tab,
  isSelected,
  isInSidebar,
  onSelect,
}: {
  tab: TabDefinition;
  isSelected: boolean;
  isInSidebar: boolean;
  onSelect: (tabName: string) => void;
}): ReactNode {
  const { useLabel, useBadgeCount } = tab;
  const label = useLabel();
  const idleColor = isInSidebar ? 'text' : 'mutedText';
  const color = isSelected ? 'primary' : idleColor;
  const tabProps = { role: 'tab', 'aria-selected': isSelected, onPress: () => onSelect(tab.name) } as const;
  const icon = (
    <Stack>
      <Icon icon={tab.icon} color={color} size={isInSidebar ? 20 : 22} />
      {useBadgeCount && <TabBadge useBadgeCount={useBadgeCount} />}
    </Stack>
  );

  return isInSidebar ? (
    <Touchable
      {...tabProps}
      direction="row"
      gap={14}
      paddingX={12}
      radius="control"
      background={isSelected ? 'primaryTint' : undefined}
      style={{ minHeight: TOUCH_TARGET_SIZE }}
    >
      {icon}
      <Text variant="label" color={color} flex={1}>
        {label}
      </Text>
    </Touchable>
  ) : (
    <Touchable
      {...tabProps}
      flex={1}
      align="center"
      justify="center"
      gap={2}
      paddingY={8}
      style={{ minHeight: COURIER_TOUCH_TARGET_SIZE, minWidth: MIN_TAB_WIDTH }}
    >
      {icon}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 12 }}
      >
        {label}
      </Text>
    </Touchable>
  );
});

function BrandHeader(): ReactNode {
  const translate = useCommonTexts();
  return (
    <Row gap={12}>
      <Stack background="primaryTint" radius="control" padding={8}>
        <Illustration name="scooter" size={24} />
      </Stack>
      <Text variant="heading">{translate('appName')}</Text>
    </Row>
  );
}

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
  sidebarHeader?: ReactNode;
}

/** A bottom bar on phones and a sidebar in the wide layout. */
export function TabBar({ tabs, sidebarHeader = <BrandHeader />, state, navigation, insets }: TabBarProps): ReactNode {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const isSidebar = useWindowDimensions().width >= SIDEBAR_MIN_WINDOW_WIDTH;
  const selectTab = useLatestCallback((tabName: string) => navigation.navigate(tabName));
  const buttons = tabs.map((tab, index) => (
    <TabButton
      key={tab.name}
      tab={tab}
      isInSidebar={isSidebar}
      isSelected={state.index === index}
      onSelect={selectTab}
    />
  ));

  return isWideLayout ? (
    <Stack
      role="navigation"
      style={{
        width: isSidebar ? SIDEBAR_WIDTH : RAIL_WIDTH,
        paddingTop: insets.top,
        borderRightWidth: 1,
        borderColor: colors.border,
      }}
    >
      <ScrollView contentContainerStyle={{ gap: 22, paddingHorizontal: isSidebar ? 16 : 4, paddingVertical: 22 }}>
        {isSidebar && sidebarHeader}
        <Stack role="tablist" gap={4}>
          {buttons}
        </Stack>
      </ScrollView>
    </Stack>
  ) : (
    <Stack role="navigation" background="background" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Row role="tablist">{buttons}</Row>
    </Stack>
  );
}
