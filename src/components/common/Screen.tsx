import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/constants/strings';
import { TAB_BAR_CLEARANCE, color, space } from '@/constants/theme';

import { IconButton } from './Button';
import { Heading } from './Label';
import { layout } from './layout';

interface Props {
  title: string;
  /** A tab has the floating bar below it. Any other screen has a way back. */
  tab?: boolean;
  accessory?: ReactNode;
  /** Stays below the title while the rest scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** The children are a list that scrolls by itself, padded with `useContentPadding`. */
  ownScroll?: boolean;
  children: ReactNode;
}

export function useContentPadding(tab: boolean): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (tab ? TAB_BAR_CLEARANCE : space.l);
  return { flexGrow: 1, gap: space.s, paddingHorizontal: space.l, paddingTop: space.xxs, paddingBottom };
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.s) + space.xs }]}>{children}</View>
  );
}

export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.page, { paddingTop: top + space.s }]}>{children}</View>;
}

export function Screen({
  title,
  tab = false,
  accessory,
  pinned,
  footer,
  ownScroll,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const padding = useContentPadding(tab);
  return (
    <Page>
      <View style={styles.top}>
        <View style={[layout.row, styles.titleRow]}>
          {!tab && (
            <IconButton icon="chevron-back" aria-label={strings.back} onPress={() => navigation.goBack()} />
          )}
          <Heading size={tab ? 24 : 20} style={layout.fill}>
            {title}
          </Heading>
          {accessory}
        </View>
        {pinned}
      </View>
      {ownScroll ? (
        children
      ) : (
        <ScrollView contentContainerStyle={padding} tabIndex={0}>
          {children}
        </ScrollView>
      )}
      {footer && <Footer>{footer}</Footer>}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  top: { paddingHorizontal: space.l, paddingBottom: space.xs, gap: space.s },
  titleRow: { minHeight: 44 },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, gap: space.xs },
});
