import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { KIND_TITLE_KEYS } from '../../components/categories/kindTitles';
import { useCategoryPicker } from '../../components/categories/useCategoryPicker';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { BalanceKind } from '../../domain/snapshot';
import { listActiveLines } from '../../domain/snapshotDraft';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../operations/createId';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { LiveRates } from '../../store/useRates';
import { draftActions, useDraftSelector, useDraftStore } from './draftStore';
import { LineRow, type LineRowProps } from './LineRow';
import { StarterCategories } from './StarterCategories';

export interface LineSectionProps extends Pick<
  LineRowProps,
  'fieldFocus' | 'isValidated' | 'snackbarOffset'
> {
  kind: BalanceKind;
  liveRates: LiveRates;
}

export function LineSection({
  kind,
  liveRates,
  ...rowProps
}: LineSectionProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { dispatch } = useDraftStore();
  const { displayCurrency } = useAppSelector(selectSettings);
  const pickCategory = useCategoryPicker();
  const holdingIds = useDraftSelector(
    draft =>
      listActiveLines(draft)
        .filter(line => line.kind === kind)
        .map(line => line.holdingId),
    shallowEqual,
  );
  const isFirstSnapshot = useDraftSelector(
    draft => !draft.savedSnapshot && !draft.referenceSnapshot,
  );

  function addLine(categoryId: string): void {
    const holdingId = createId();
    haptics.trigger('selection');
    dispatch(
      draftActions.addLine({
        holdingId,
        kind,
        categoryId,
        currency: displayCurrency,
      }),
    );
    rowProps.fieldFocus.focusAmount(holdingId);
  }

  async function addLineFromPicker(): Promise<void> {
    const categoryId = await pickCategory({ kind });
    if (categoryId) {
      addLine(categoryId);
    }
  }

  return (
    <Section
      title={t(KIND_TITLE_KEYS[kind])}
      accessory={
        <Pill
          icon={Plus}
          label={t(`snapshots.editor.add.${kind}`)}
          aria-label={t(`snapshots.editor.addLabel.${kind}`)}
          onPress={addLineFromPicker}
        />
      }
    >
      {holdingIds.length > 0 && (
        <RowGroup>
          {holdingIds.map(holdingId => (
            <LineRow
              key={holdingId}
              holdingId={holdingId}
              {...liveRates}
              {...rowProps}
            />
          ))}
        </RowGroup>
      )}
      {(isFirstSnapshot || holdingIds.length === 0) && (
        <StarterCategories
          kind={kind}
          hasHint={holdingIds.length === 0}
          onSelect={addLine}
        />
      )}
    </Section>
  );
}
