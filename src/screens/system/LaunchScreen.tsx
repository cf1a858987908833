import type { ReactElement } from 'react';
import { View } from 'react-native';
import { displayName } from '../../../app.json';
import { Logo } from '../../components/Logo';
import { createThemedStyles } from '../../styles/useTheme';

/** Equals `LAUNCH_MARK_DP` in scripts/generateIcons.ts. */
const MARK_SIZE = 96;

/** Continues the native launch screen unchanged. It has no text, because it shows before the language is known. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={displayName} style={styles.screen}>
      <Logo size={MARK_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
