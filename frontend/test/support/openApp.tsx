import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { forgetMemory } from './server';

/** A cold start, by a link or with none. */
export function openApp(url) {
  forgetMemory();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return render(<App />);
}
