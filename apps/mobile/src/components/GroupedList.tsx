import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';

import { SCREEN_PADDING } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { Chevron } from './Chevron';
import { ThemedText } from './ThemedText';

export function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <View style={useStyles().title}>
      <ThemedText role="heading" variant="caption" color="foregroundMuted">
        {title}
      </ThemedText>
    </View>
  );
}

export function RowSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A short group of rows. A virtualised list composes GroupTitle, RowSeparator and the rows itself. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title === undefined ? <View style={styles.spacer} /> : <GroupTitle title={title} />}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function StaticRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().row, style]} />;
}

export type LinkRowProps = Omit<PressableProps, 'children' | 'style'>;

export function PressableRow(props: PropsWithChildren<LinkRowProps>): ReactElement {
  const styles = useStyles();
  return <Pressable role="button" {...props} style={({ pressed }) => [styles.row, pressed && styles.pressedRow]} />;
}

/** A navigation row, marked by a trailing arrow. */
export function LinkRow({ children, ...props }: PropsWithChildren<LinkRowProps>): ReactElement {
  return (
    <PressableRow {...props}>
      {children}
      <Chevron />
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderBottomColor: colors.divider, borderBottomWidth: 1 },
  title: {
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 14,
  },
  spacer: { borderBottomColor: colors.divider, borderBottomWidth: 1, height: 16 },
  separator: {
    backgroundColor: colors.divider,
    borderLeftColor: colors.surface,
    borderLeftWidth: SCREEN_PADDING,
    height: 1,
  },
  row: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    columnGap: 14,
    flexDirection: 'row',
    minHeight: 60,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
}));
