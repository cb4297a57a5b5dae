import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {openDevice, openOutlet} from '../../../test/device.js';
import {renderScreen} from '../../../test/renderScreen.js';
import {settingEffect} from '../../../test/settingEffect.js';
import SamplePreview from './SamplePreview';

settingEffect(
  'printer.paper',
  [
    ['58 mm', 177],
    ['80 mm', 265],
  ],
  async settings => {
    const device = await openDevice(await openOutlet({settings}));
    await renderScreen(device, <SamplePreview kind="receipt" />);
    const paper = screen.toJSON().children[0];
    return Math.round(StyleSheet.flatten(paper.props.style).width);
  },
);
