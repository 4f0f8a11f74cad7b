import { AppText } from './AppText';

/** The quiet line that says how a figure is worked out. */
export function Explanation({ center, children }: { center?: boolean; children: string }) {
  return (
    <AppText variant="caption" color="muted" center={center}>
      {children}
    </AppText>
  );
}
