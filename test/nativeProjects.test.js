import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const inProject = (...names) => path.join(import.meta.dirname, '..', ...names);
const read = name => readFileSync(inProject(name), 'utf8');

const hasNativeCode = folder =>
  readdirSync(inProject(folder)).some(file => file.endsWith('.podspec'));

// Only direct dependencies are linked, so a module that another one brings would be missed.
test('every installed native module is linked on Android and iOS', () => {
  const installed = Object.entries(
    JSON.parse(read('package-lock.json')).packages,
  )
    .filter(([folder, {optional}]) => !optional && hasNativeCode(folder))
    .map(([folder]) => folder.replace('node_modules/', ''))
    .filter(name => name !== 'react-native');
  const {dependencies} = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {
        cwd: inProject(),
      },
    ),
  );
  const linked = Object.values(dependencies)
    .filter(({platforms}) => platforms.android && platforms.ios)
    .map(({name}) => name);

  expect(linked).toContain('react-native-tcp-socket');
  expect(linked.sort()).toEqual(installed.sort());
});

test('iOS is told of every font', () => {
  const fonts = readdirSync(inProject('src/assets/fonts'))
    .filter(file => file.endsWith('.ttf'))
    .map(file => `fonts/${file}`);

  expect(read('ios/RestaurantPos/Info.plist').match(/fonts\/.+\.ttf/g)).toEqual(
    fonts,
  );
});

test('iOS starts the app in the window of a scene that it is told of', () => {
  const [, delegate] = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(
    read('ios/RestaurantPos/Info.plist'),
  );
  const scene = read('ios/RestaurantPos/AppDelegate.swift')
    .split(/^class /m)
    .find(source => source.startsWith(`${delegate}:`));

  expect(scene).toMatch(
    /UIWindowSceneDelegate[^]*UIWindow\(windowScene:[^]*startReactNative/,
  );
});

test('the Podfile raises the deployment target of every target, after React Native has', () => {
  expect(read('ios/Podfile')).toMatch(
    /react_native_post_install[^]*pods_project\.targets[^]*'IPHONEOS_DEPLOYMENT_TARGET'\] = /,
  );
});
