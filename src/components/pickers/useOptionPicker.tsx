import { useCallback } from 'react';
import { useShowOverlay } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { RowGroup } from '../RowGroup';
import { OptionRow } from './OptionRow';

interface OptionPickerOptions<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue?: Value;
}

type PickOption = <const Value extends string>(
  options: OptionPickerOptions<Value>,
) => Promise<Value | undefined>;

export function useOptionPicker(): PickOption {
  const showOverlay = useShowOverlay();
  return useCallback<PickOption>(
    ({ title, options, selectedValue }) =>
      showOverlay(close => (
        <Sheet title={title}>
          <SheetBody>
            <RowGroup variant="inset" role="radiogroup" aria-label={title}>
              {options.map(({ value, label, description }) => (
                <OptionRow
                  key={value}
                  title={label}
                  subtitle={description}
                  isSelected={value === selectedValue}
                  onPress={() => close(value)}
                />
              ))}
            </RowGroup>
          </SheetBody>
        </Sheet>
      )),
    [showOverlay],
  );
}
