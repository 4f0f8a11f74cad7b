import { View } from 'react-native';

export function MeterSetupPage() {
  return <View />;
}
