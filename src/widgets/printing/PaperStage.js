import {useRef, useSyncExternalStore} from 'react';
import {PixelRatio, Platform, StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import {stage} from 'services/printing/stage';
import Paper from './Paper';

// A phone captures its own pixels, so there a printer's dot is exactly one of them.
const DOT = Platform.OS === 'web' ? 1 : 1 / PixelRatio.get();

/** Draws, out of sight, the document that is being printed or shared. */
export default function PaperStage() {
  const staged = useSyncExternalStore(stage.subscribe, stage.current);
  const view = useRef();
  return (
    staged && (
      <Box aria-hidden style={styles.offScreen}>
        <Paper
          key={staged.key}
          ref={view}
          collapsable={false}
          document={staged.document}
          paper={staged.paper}
          dot={DOT}
          onLayout={() => staged.onDrawn(view.current)}
        />
      </Box>
    )
  );
}

const styles = StyleSheet.create({
  offScreen: {position: 'absolute', top: 0, left: -2000},
});
