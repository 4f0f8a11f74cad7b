import { RerunSetup } from '@/features/setup/components/RerunSetup';
import { SetupFlow } from '@/features/setup/components/SetupFlow';
import type { PageProps } from '@/lib/navigation';

export function MeterSetupPage({ route, navigation }: PageProps<'Setup'>) {
  const rerunId = route.params?.meterId;
  const leave = () => navigation.goBack();
  if (rerunId) return <RerunSetup meterId={rerunId} onClosed={leave} />;
  return (
    <SetupFlow
      onClosed={(meterId) => (meterId ? navigation.replace('Dashboard', { meterId }) : leave())}
    />
  );
}
