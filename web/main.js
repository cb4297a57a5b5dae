import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import '../index.js';
import {keepAppStored, switchToNewRelease} from './storedApp.js';

switchToNewRelease().then(isSwitching => {
  if (!isSwitching) {
    const rootTag = document.getElementById('root');
    AppRegistry.runApplication(name, {rootTag});
    keepAppStored();
  }
});
