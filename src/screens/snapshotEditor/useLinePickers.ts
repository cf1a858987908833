import { useCategoryPicker } from '../../components/categories/useCategoryPicker';
import { useCurrencyPicker } from '../../components/pickers/useCurrencyPicker';
import type { LineChanges } from '../../domain/snapshotDraft';
import {
  changeLineCurrency,
  getOppositeKind,
  moveLineToOppositeKind,
  type DraftLine,
} from '../../domain/snapshotDraftLine';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export interface LinePickers {
  changeCategory(): Promise<void>;
  changeCurrency(): Promise<void>;
  moveToOppositeKind(): Promise<void>;
}

/** Each function opens a picker, and passes the choice to `onChange`. */
export function useLinePickers(
  line: DraftLine,
  onChange: (changes: LineChanges) => void,
): LinePickers {
  const { numberFormat } = useAppSelector(selectSettings);
  const pickCategory = useCategoryPicker();
  const pickCurrency = useCurrencyPicker();
  return {
    async changeCategory() {
      const categoryId = await pickCategory({
        kind: line.kind,
        selectedCategoryId: line.categoryId,
      });
      if (categoryId && categoryId !== line.categoryId) {
        onChange({ categoryId });
      }
    },
    async changeCurrency() {
      const currency = await pickCurrency(line.currency);
      if (currency && currency !== line.currency) {
        onChange(changeLineCurrency(line, currency, numberFormat));
      }
    },
    async moveToOppositeKind() {
      const categoryId = await pickCategory({
        kind: getOppositeKind(line.kind),
      });
      if (categoryId) {
        onChange(moveLineToOppositeKind(line, categoryId));
      }
    },
  };
}
