import type { FillStyle } from './BarFill';

/** The web's View compiles its style at each render, and nine bars change with each frame. */
export const BarFill = ({ style }: { style: FillStyle }) => <div style={style} />;
