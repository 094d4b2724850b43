import overlockBlack from '@expo-google-fonts/overlock/Overlock_900Black.ttf';
import shanti from '@expo-google-fonts/shanti/Shanti_400Regular.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { PurchaseQuestion } from '@/components/planner/PurchaseQuestion';
import { ReminderOffer } from '@/components/planner/ReminderOffer';
import { BackupSheet } from '@/components/backup/BackupSheet';
import { NotesQuestion } from '@/components/send/NotesQuestion';
import { ICON_FONT } from '@/components/ui/Icon';
import { useAppLifecycle } from './useAppLifecycle';
import '@/hooks/device/useBrowserBack';
import '@/services/images/cameraAccess';
import { colors, fonts } from '@/theme';
import { paperTheme } from '@/theme/paper';
import { DoubleTapGuard } from './DoubleTapGuard';
import { RootStack } from './RootStack';
import { MessageBar } from './MessageBar';

void SplashScreen.preventAutoHideAsync();

const FONTS = { [fonts.heading]: overlockBlack, [fonts.body]: shanti, ...ICON_FONT };

export function AppFrame(): ReactElement | null {
  useAppLifecycle();
  const [loaded, error] = useFonts(FONTS);
  const fontsSettled = loaded || error !== null;

  useEffect(() => {
    if (fontsSettled) SplashScreen.hide();
  }, [fontsSettled]);

  if (!fontsSettled) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <DoubleTapGuard>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <RootStack />
            <ReminderOffer />
            <BackupSheet />
            <NotesQuestion />
            <PurchaseQuestion />
            <MessageBar />
          </PaperProvider>
        </DoubleTapGuard>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
