import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import '@/features/alerts/services/backgroundCatchUp';
import { finishSignInPopup } from '@/features/auth/services/signInPopup';
import '@/lib/i18n';
import { SmartMeterApp } from './app/SmartMeterApp';

if (!finishSignInPopup()) {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(SmartMeterApp);
}
