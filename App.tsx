import './global.css';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/infrastructure/react/ServicesContext';
import { CrashGuard } from './src/pages/CrashGuard';
import { Root } from './src/pages/Root';
import { runningDevice } from './src/pages/runningDevice';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
        <View className="flex-1 justify-center bg-background">
          <CrashGuard>
            <ServicesContext.Provider value={runningDevice()}>
              <Root />
            </ServicesContext.Provider>
          </CrashGuard>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
