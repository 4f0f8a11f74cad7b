import { View } from 'react-native';

export interface FillStyle {
  position: 'absolute';
  left: `${number}%`;
  width: `${number}%`;
  height: number;
  borderRadius: number;
  backgroundColor: string;
}

export const BarFill = ({ style }: { style: FillStyle }) => <View style={style} />;
