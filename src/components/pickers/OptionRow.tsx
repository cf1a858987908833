import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
}

export function OptionRow({
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSelected && <Icon icon={Check} color="positive" strokeWidth={2.4} />
      }
      {...rowProps}
    />
  );
}
