import {lazyView} from 'common/lazyView.web';

const Nothing = () => null;

const later = name =>
  lazyView(
    async () => ({default: (await import('./laterParts.js'))[name]}),
    Nothing,
  );

export const Overlays = later('Overlays');
export const Sheet = later('Sheet');
export const PaperStage = later('PaperStage');
export const PrintQueueSheet = later('PrintQueueSheet');
export const Prompts = later('Prompts');
export const Downloading = later('Downloading');
export const NewPinSheet = later('NewPinSheet');
