import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../styles/tokens';

export interface PreviewSectionProps<Item> {
  title: string;
  note?: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
}

const VISIBLE_ITEM_COUNT = 4;

/** The first of `items`, with a sheet for all of them. Renders nothing without items. */
export function PreviewSection<Item>({
  title,
  note,
  items,
  renderItem,
}: PreviewSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const paddingBottom = useBottomPadding();

  function showAllItems(): void {
    showOverlay(() => (
      <Sheet title={title} isFullHeight>
        <BottomSheetFlatList
          data={items}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Divider}
          initialNumToRender={16}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      </Sheet>
    ));
  }

  if (items.length === 0) {
    return null;
  }
  const showAllLabel = t('csvImport.preview.showAll');
  return (
    <Section
      title={title}
      variant="minor"
      accessory={
        items.length > VISIBLE_ITEM_COUNT && (
          <Pill
            label={showAllLabel}
            aria-label={`${showAllLabel}: ${title}`}
            onPress={showAllItems}
          />
        )
      }
    >
      <RowGroup>
        {items.slice(0, VISIBLE_ITEM_COUNT).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  note: { marginBottom: spacing.xs },
});
