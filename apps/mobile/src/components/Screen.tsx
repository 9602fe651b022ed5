import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../locales/LocaleContext';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SCREEN_PADDING, SECTION_GAP } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { IconButton } from './buttons';
import { ThemedText } from './ThemedText';
import { useRootNavigation } from './useRootNavigation';

/** Keeps its children below the status bar and caps their width on tablets. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View testID="screen" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface StackScreenProps extends PropsWithChildren {
  title: ReactNode;
  /** At most two icon buttons. */
  actions?: ReactNode;
}

/** A screen above the tabs, with a back button. */
export function StackScreen({ title, actions, children }: StackScreenProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings();
  const navigation = useRootNavigation();
  const sideWidth = (actions ? 2 : 1) * MIN_TOUCH_SIZE;
  return (
    <Screen>
      <View style={styles.stackHeader}>
        <View style={{ width: sideWidth }}>
          <IconButton label={strings.common.back} icon={ChevronLeft} onPress={() => navigation.goBack()} />
        </View>
        <ThemedText role="heading" variant="heading" isCompact isCentered numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
        <View style={[styles.actions, { width: sideWidth }]}>{actions}</View>
      </View>
      {children}
    </Screen>
  );
}

export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <ThemedText role="heading" variant="kaitiLarge" isCompact style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

/** Returns the padding that keeps the end of a stack screen's content clear of the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SCREEN_PADDING;
}

/** The padded, scrolling body of a stack screen. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <ScrollView {...props} contentContainerStyle={[styles.body, { paddingBottom }, contentContainerStyle]} />;
}

/** The body of a screen for drawing, which must not move under the finger. */
export function FixedBody({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.body, styles.fixedBody, { paddingBottom }]}>{children}</View>;
}

/** Ends above the keyboard. Under edge-to-edge, Android does not resize the window for it. */
export function KeyboardAwareBody({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.column}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { alignItems: 'center', backgroundColor: colors.background, flex: 1 },
  column: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  stackHeader: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  tabHeader: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 68,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
  },
  fixedBody: { flexBasis: 0, flexShrink: 1 },
  body: { flexGrow: 1, gap: SECTION_GAP, paddingHorizontal: SCREEN_PADDING, paddingTop: SECTION_GAP },
}));
