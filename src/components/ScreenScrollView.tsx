import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';

export interface ScreenScrollViewProps {
  /** A `GradientHeader` that scrolls with the content. The status bar gets a backdrop once it has moved. */
  header?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  onScroll?(offsetY: number): void;
  children: ReactNode;
}

export function ScreenScrollView({
  header,
  contentStyle,
  ref,
  onScroll,
  children,
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.container}>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bounces={!header}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > spacing.sm);
          onScroll?.(contentOffset.y);
        }}
        contentContainerStyle={styles.scrollContent}
      >
        {header}
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
            contentStyle,
          ]}
        >
          {children}
        </View>
      </ScrollView>
      {header && isScrolled ? (
        <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
