// What Staff PIN can do without at first. The browser twin fetches these after it is drawn.
export {default as Sheet} from 'common/Sheet';
export {default as ToastHost} from 'common/ToastHost';
export {default as PaperStage} from './Printing/PaperStage';
export {default as PrintQueueSheet} from './Printing/PrintQueueSheet';
export {default as Prompts} from './Prompts/Prompts';
export {default as Downloading} from './SignIn/Downloading';
export {default as NewPinSheet} from './StaffPin/NewPinSheet';
