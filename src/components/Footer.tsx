import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';

export interface FooterProps extends ViewProps {
  /** Gives the footer its own surface and a top border. */
  isRaised?: boolean;
}

/** The main actions of a screen or sheet, pinned below its scrolling content. */
export function Footer({
  isRaised = false,
  style,
  ...viewProps
}: FooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View
      {...viewProps}
      style={[
        styles.footer,
        isRaised && styles.raised,
        { paddingBottom },
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  raised: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
