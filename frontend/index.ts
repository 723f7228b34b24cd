import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import './hooks/judging/backgroundSender';

void preventAutoHideAsync();
registerRootComponent(App);
