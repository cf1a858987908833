import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  title: string | ReactElement;
  subtitle?: string;
  /** Shown after the subtitle. */
  tags?: ReactNode;
  /** A line of its own below the rest of the row. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** Stacked and aligned to the right. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A long word at the default text size. Enlarged text keeps room for one, so that it does not break in the middle. */
const WORD_WIDTH = 80;

/** A single word stays on one line, because wrapping would break it at an arbitrary letter. */
function getMaxLineCount(text: string): number {
  return /[\s-]/.test(text) ? 2 : 1;
}

export function ListRow({
  title,
  subtitle,
  tags,
  footer,
  leading,
  trailing,
  hasChevron,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = trailing && fontScale > 1 ? WORD_WIDTH * fontScale : 0;
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={[styles.text, { minWidth }]}>
          {typeof title === 'string' ? (
            <AppText weight="medium" numberOfLines={getMaxLineCount(title)}>
              {title}
            </AppText>
          ) : (
            title
          )}
          <View style={styles.details}>
            {subtitle ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={getMaxLineCount(subtitle)}
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
            ) : null}
            {tags}
          </View>
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
  const rowStyle = [styles.row, footer ? styles.rowWithFooter : null];
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  rowWithFooter: { flexWrap: 'wrap', rowGap: 2 },
  footer: { width: '100%' },
  // Trailing content that would leave the text less than its basis moves to a line of its own.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '42%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  subtitle: { flexShrink: 1 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
  chevron: { marginLeft: -6, marginRight: -2 },
});
