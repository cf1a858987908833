import Coins from 'lucide-react-native/icons/coins';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useCategoryPicker } from '../../components/categories/useCategoryPicker';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import { useCurrencyPicker } from '../../components/pickers/useCurrencyPicker';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsRow } from '../../components/SettingsRow';
import {
  DEFAULT_CATEGORY_IDS,
  type ColumnMapping,
} from '../../domain/csv/columnMapping';
import type { BalanceKind } from '../../domain/snapshot';
import { useCategories } from '../../hooks/useCategories';
import { COLUMN_ROLES, useColumnRole, type ColumnRole } from './useColumnRole';

export interface ColumnSheetProps {
  title: string;
  initialMapping: ColumnMapping;
  /** Called on every change, so that dismissing the sheet loses nothing. */
  onChange(mapping: ColumnMapping): void;
  onDone(): void;
}

export function ColumnSheet({
  title,
  initialMapping,
  onChange,
  onDone,
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getCategory } = useCategories();
  const getRole = useColumnRole();
  const pickCategory = useCategoryPicker();
  const pickCurrency = useCurrencyPicker();
  const [mapping, setMapping] = useState(initialMapping);
  const role = getRole(mapping);

  function updateMapping(changes: Partial<ColumnMapping>): void {
    const changedMapping = { ...mapping, ...changes };
    setMapping(changedMapping);
    onChange(changedMapping);
  }

  function changeRole(newRole: ColumnRole): void {
    if (newRole === 'skip') {
      updateMapping({ isSkipped: true });
      return;
    }
    const keepsKind = getRole({ ...mapping, isSkipped: false }) === newRole;
    updateMapping({
      isSkipped: false,
      categoryId: keepsKind
        ? mapping.categoryId
        : DEFAULT_CATEGORY_IDS[newRole],
    });
  }

  async function changeCategory(kind: BalanceKind): Promise<void> {
    const categoryId = await pickCategory({
      kind,
      selectedCategoryId: mapping.categoryId,
    });
    if (categoryId) {
      updateMapping({ categoryId });
    }
  }

  async function changeCurrency(): Promise<void> {
    const currency = await pickCurrency(mapping.currency);
    if (currency) {
      updateMapping({ currency });
    }
  }

  return (
    <Sheet title={title}>
      <SheetBody footer={<Button label={t('common.done')} onPress={onDone} />}>
        <SegmentedControl
          label={t('csvImport.columns.roleLabel')}
          segments={COLUMN_ROLES.map(value => ({
            value,
            label: t(`csvImport.columns.roles.${value}`),
          }))}
          value={role}
          onChange={changeRole}
        />
        {role === 'skip' ? (
          <Banner tone="neutral" message={t('csvImport.columns.skipNote')} />
        ) : (
          <RowGroup variant="inset">
            <SettingsRow
              icon={Tags}
              label={t('common.category')}
              value={getCategory(mapping.categoryId).displayName}
              onPress={() => changeCategory(role)}
            />
            <SettingsRow
              icon={Coins}
              label={t('common.currency')}
              value={mapping.currency}
              onPress={changeCurrency}
            />
          </RowGroup>
        )}
      </SheetBody>
    </Sheet>
  );
}
