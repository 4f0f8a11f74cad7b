import type { Meter } from '@smart-meter/core/api/meters';
import { flipChannels } from '@smart-meter/core/power/wiring';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { markRewired } from '@/stores/liveStore';

export function useFlipClamps(meter: Meter) {
  const { mutate, ...state } = useUpdateMeter(meter.id);
  const flip = (channels: number[]) =>
    mutate(
      { invert: flipChannels(meter.invert, channels) },
      // Readings from before the flip would otherwise offer to flip the clamp back.
      { onSuccess: () => markRewired(meter.id) },
    );
  return { flip, ...state };
}
