import { KnownMeterSetup } from '@/features/setup/components/KnownMeterSetup';
import { SetupFlow } from '@/features/setup/components/SetupFlow';
import type { Finished } from '@/features/setup/machine/state';
import type { PageProps } from '@/lib/navigation';

export function MeterSetupPage({ route, navigation }: PageProps<'Setup'>) {
  const { meterId, resume } = route.params ?? {};
  const leave = (finished: Finished | undefined) => {
    if (!finished) return navigation.goBack();
    navigation.replace('Dashboard', { meterId: finished.meterId });
    if (finished.checkNext) navigation.navigate('Commissioning', { meterId: finished.meterId });
  };
  return meterId ? (
    <KnownMeterSetup meterId={meterId} resume={resume} onClosed={leave} />
  ) : (
    <SetupFlow onClosed={leave} />
  );
}
