import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { strings } from '@/constants/strings';
import { color, radius, shadow, space } from '@/constants/theme';
import type { TabName } from '@/types/navigation';

const ICONS: Record<TabName, readonly [idle: IconName, active: IconName]> = {
  Words: ['book-outline', 'book'],
  Phrasebook: ['chatbubbles-outline', 'chatbubbles'],
  Home: ['home-outline', 'home'],
  Stats: ['stats-chart-outline', 'stats-chart'],
  Settings: ['settings-outline', 'settings'],
};
const NARROW_PHONE = 360;
const FADE_HEIGHT = 96;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const side = useWindowDimensions().width < NARROW_PHONE ? space.xxs : space.l;

  function tab(name: TabName): ReactElement {
    const active = state.routes[state.index]?.name === name;
    const tint = active ? color.blue800 : color.textSoft;
    const raised = name === 'Home';
    return (
      <Tappable
        role="tab"
        aria-selected={active}
        onPress={() => navigation.navigate(name)}
        style={[layout.center, raised ? styles.home : styles.tab]}
      >
        <Icon
          name={ICONS[name][active ? 1 : 0]}
          size={raised ? 28 : 24}
          color={active ? color.blue700 : tint}
        />
        {/* Five labels share one line, so they can't grow with the system's text size. */}
        <Label
          size={12}
          weight={active ? 'bold' : 'semibold'}
          color={tint}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {strings.tabs[name]}
        </Label>
      </Tappable>
    );
  }

  const bottom = Math.max(insets.bottom, space.m);
  return (
    <>
      <LinearGradient
        colors={[color.pageClear, color.page, color.page]}
        style={[styles.fade, { height: bottom + FADE_HEIGHT }]}
      />
      <View role="tablist" style={[styles.bar, { left: side, right: side, bottom }]}>
        <View style={styles.half}>
          {tab('Words')}
          {tab('Phrasebook')}
        </View>
        {tab('Home')}
        <View style={styles.half}>
          {tab('Stats')}
          {tab('Settings')}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: 66,
    paddingHorizontal: space.xxs,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: color.track,
    backgroundColor: color.card,
    boxShadow: shadow.tabBar,
  },
  half: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, gap: 2 },
  home: {
    width: 72,
    height: 72,
    marginTop: -16,
    borderRadius: radius.full,
    backgroundColor: color.card,
    boxShadow: shadow.tabBar,
  },
});
