import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCompactDisplay } from '../hooks/useCompactDisplay';
import { radii } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';
import { Icon } from './Icon';

export interface EmblemProps {
  icon: LucideIcon;
}

/** A large icon on a dark disc in a translucent ring, for use on the header gradient. */
export function Emblem({ icon }: EmblemProps): ReactElement {
  const styles = useStyles();
  const size = useCompactDisplay().isShort ? 56 : 96;
  return (
    <View style={[styles.ring, { padding: Math.round(size / 7) }]}>
      <View style={[styles.disc, { padding: size / 4 }]}>
        <Icon icon={icon} size={size / 2} color="onTile" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.headerControl,
  },
  disc: { borderRadius: radii.round, backgroundColor: colors.tile },
}));
