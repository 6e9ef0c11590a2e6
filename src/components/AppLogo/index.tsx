import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';

export interface AppLogoProps {
  size: number;
}

export function AppLogo({ size }: AppLogoProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.27 },
      ]}
    >
      <Icon icon={BookOpenCheck} size={size * 0.52} color="gold" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ink,
    borderWidth: 1,
    borderColor: colors.segmentTrack,
  },
}));
