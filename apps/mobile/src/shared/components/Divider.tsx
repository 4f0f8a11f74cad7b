import { View } from 'react-native';
import { space, themedStyles } from '@/lib/theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  divider: { height: 1, marginVertical: space.xs, backgroundColor: colors.well },
}));
