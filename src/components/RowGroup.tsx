import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

export interface RowGroupProps extends CardProps {
  /** Shown above the rows, without a divider. */
  header?: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({
  header,
  children,
  style,
  ...cardProps
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      {header}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
