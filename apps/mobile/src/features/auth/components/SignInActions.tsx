import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeFailure, hasCode } from '@/lib/failure';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { useAuthStore } from '@/stores/authStore';
import { useSignIn } from '../hooks/useSignIn';

export function SignInActions() {
  const { t } = useTranslation(['auth', 'common']);
  const revoked = useAuthStore((state) => state.revoked);
  const deletion = useAuthStore((state) => state.deletion);
  const { mutate, error, isPending, variables } = useSignIn();
  return (
    <View style={styles.actions}>
      {error && (
        <Banner
          tone="danger"
          title={t('failed')}
          message={hasCode(error, 'invalid_grant') ? t('refused') : describeFailure(error)}
          action={{ label: t('common:retry'), onPress: () => mutate(variables) }}
        />
      )}
      {deletion && !error && (
        <Banner tone={deletion === 'done' ? 'good' : 'info'} message={t(`deletion.${deletion}`)} />
      )}
      {revoked && !deletion && !error && <Banner tone="info" message={t('revoked')} />}
      <Button label={t('signIn')} loading={isPending} onPress={() => mutate('sign-in')} />
      <Button
        variant="plain"
        label={t('signUp')}
        disabled={isPending}
        onPress={() => mutate('sign-up')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.md } });
