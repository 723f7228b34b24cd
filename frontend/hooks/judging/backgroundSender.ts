import { defineBackgroundTask } from '../../platform/backgroundTask';
import { judging } from './engine';

defineBackgroundTask(() => judging.sender.send());
