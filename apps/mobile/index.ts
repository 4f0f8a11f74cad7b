import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import '@/texts';
import '@/features/alerts/services/backgroundCatchUp';
import { finishSignInPopup } from '@/features/auth/services/signInPopup';
import { SmartMeterApp } from './app/SmartMeterApp';

if (!finishSignInPopup()) {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(SmartMeterApp);
}
