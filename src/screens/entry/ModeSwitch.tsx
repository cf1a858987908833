import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';

const ENTRY_MODES = ['manual', 'smart'] as const;

export type EntryMode = (typeof ENTRY_MODES)[number];

export interface ModeSwitchProps {
  mode: EntryMode;
  onChange(mode: EntryMode): void;
}

export const ModeSwitch = memo(function ModeSwitchView({
  mode,
  onChange,
}: ModeSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('smartEntry.modes.label')}
        segments={ENTRY_MODES.map(value => ({
          value,
          label: t(`smartEntry.modes.${value}`),
        }))}
        value={mode}
        onChange={onChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({ container: { maxWidth: 220 } });
