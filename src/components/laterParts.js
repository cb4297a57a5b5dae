// What Staff PIN can do without at first. The browser twin fetches these after it is drawn.
export {default as Sheet} from 'common/overlays/Sheet';
export {default as ToastHost} from 'common/overlays/ToastHost';
export {default as PaperStage} from 'widgets/printing/PaperStage';
export {default as PrintQueueSheet} from 'widgets/printing/PrintQueueSheet';
export {default as Prompts} from 'widgets/prompts/Prompts';
export {default as Downloading} from './SignIn/Downloading';
export {default as NewPinSheet} from './StaffPin/NewPinSheet';
