import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import PromptPlace from 'common/overlays/PromptPlace';
import ToastPlace, {ToastHostContext} from 'common/overlays/ToastPlace';
import Box from 'common/primitives/Box';
import {TextSizeContext} from 'common/primitives/textSize';
import IdleLock from 'components/StaffPin/IdleLock';
import StaffPin from 'components/StaffPin/StaffPin';
import {useSetting} from 'store/hooks';
import {selectStage} from 'store/session/selectors';
import {colors} from 'theme';
import {lazyOverlay, lazyView, prefetchViews} from 'widgets/page/lazyView';
import TroublePage from 'widgets/page/TroublePage';
import PromptProvider from 'widgets/prompts/PromptProvider';
import Notices from './Notices';
import Stage from './Stage';

const Till = lazyView(() => import('./Till'));
const SignIn = lazyView(() => import('components/SignIn/SignIn'));
const Setup = lazyView(() => import('components/Setup/Setup'));
const Downloading = lazyOverlay(() => import('components/SignIn/Downloading'));
const ToastHost = lazyOverlay(() => import('common/overlays/ToastHost'));
const PaperStage = lazyOverlay(() => import('widgets/printing/PaperStage'));

const LockedTill = () => (
  <Notices>
    <StaffPin />
  </Notices>
);

const SIGN_IN = {name: 'SignIn', component: SignIn};
const SCREEN_OF_STAGE = {
  signIn: SIGN_IN,
  // Sign-in stays mounted, so that a failed download keeps what was typed.
  downloading: SIGN_IN,
  setup: {name: 'Setup', component: Setup},
  staffPin: {name: 'StaffPin', component: LockedTill},
  selling: {name: 'Till', component: Till},
};

export default function Root({onRestart}) {
  const stage = useSelector(selectStage);
  return (
    <TextSizeContext value={useSetting('device.textSize')}>
      <PromptProvider>
        <IdleLock>
          <Box style={styles.page}>
            {stage !== 'starting' && (
              <Started stage={stage} onRestart={onRestart} />
            )}
          </Box>
        </IdleLock>
      </PromptProvider>
    </TextSizeContext>
  );
}

function Started({stage, onRestart}) {
  useEffect(prefetchViews, []);
  const screen = SCREEN_OF_STAGE[stage];
  return (
    <ToastHostContext value={ToastHost}>
      <ToastPlace kind="top" />
      {screen ? (
        <Stage {...screen} />
      ) : (
        <TroublePage trouble={stage} onRetry={onRestart} />
      )}
      {stage === 'downloading' && <Downloading />}
      <PromptPlace />
      <PaperStage />
    </ToastHostContext>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
});
