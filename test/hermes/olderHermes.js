/* eslint-disable no-extend-native */
import nth from 'lodash/nth.js';

// The last Hermes released as a program is older than React Native's, and lacks this.
Array.prototype.at = function (index) {
  return nth(this, index);
};
