import { i18n } from '@/lib/i18n';
import { radius } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Skeleton } from '@/shared/components/Skeleton';
import { useAwaitsFrame, useIsLive } from '../hooks/useLive';

export function LiveBadge({ meterId }: { meterId: string }) {
  const isLive = useIsLive(meterId);
  if (useAwaitsFrame(meterId)) return <Skeleton width={60} height={26} radius={radius.pill} />;
  return (
    <Badge
      dot
      testID="live-badge"
      tone={isLive ? 'good' : 'neutral'}
      label={i18n.t(isLive ? 'live:live' : 'live:offline')}
    />
  );
}
