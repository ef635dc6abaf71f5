import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTab } from '../navigation/routes';
import { useNav } from '../navigation/use-nav';
import { usePageTitle } from '../navigation/use-page-title';
import { OfflineBanner } from '../offline/OfflineBanner';
import { colors, shadows, space } from '../theme';
import { Header, type HeaderProps } from './Header';
import { columnFor, layout, onWeb } from './layout';
import { useRefreshControl } from './use-refresh-control';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** False when the child scrolls by itself, as a `List` does. */
  scroll?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  children,
  scroll = true,
  footer,
  ...header
}: ScreenProps): ReactElement {
  const { back } = useNav();
  const inTabs = isTab(useRoute().name);
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  usePageTitle(header.title);
  const column = columnFor(header);
  return (
    <View
      style={[
        styles.page,
        styles.sealed,
        { paddingBottom: inTabs ? 0 : bottom },
        footer ? styles.underFooter : null,
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Header {...header} onBack={inTabs ? undefined : back} />
        <OfflineBanner />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, layout.scrollEnd]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[column, styles.footerColumn]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  // A change inside then lays out this screen, not the navigators around it.
  sealed: onWeb({ position: 'absolute', inset: 0, contain: 'strict' }),
  underFooter: { backgroundColor: colors.card },
  footer: { ...shadows.bar, backgroundColor: colors.card },
  footerColumn: { paddingVertical: space.md, gap: space.sm },
});
