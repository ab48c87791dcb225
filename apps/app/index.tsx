import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { realServices, ServicesContext } from '#services';

registerRootComponent(() => (
  <ServicesContext value={realServices}>
    <ExpoRoot context={ctx} />
  </ServicesContext>
));
