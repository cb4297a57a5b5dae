import once from 'lodash/once.js';
import {lazyView} from 'widgets/page/lazyView.web';

const AFTER_FIRST_PAINT_MS = 50;

const Nothing = () => null;

const importParts = once(async () => {
  await new Promise(resolve => setTimeout(resolve, AFTER_FIRST_PAINT_MS));
  return import('./laterParts.js');
});

const later = name =>
  lazyView(async () => ({default: (await importParts())[name]}), Nothing);

export const Sheet = later('Sheet');
export const ToastHost = later('ToastHost');
export const PaperStage = later('PaperStage');
export const PrintQueueSheet = later('PrintQueueSheet');
export const Prompts = later('Prompts');
export const Downloading = later('Downloading');
export const NewPinSheet = later('NewPinSheet');
