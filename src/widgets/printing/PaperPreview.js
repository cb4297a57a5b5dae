import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import {PAPERS} from 'domain/printing/jobs';
import {printingText} from 'localization/printing';
import {useSetting} from 'store/hooks';
import {colors, radii, spacing} from 'theme';
import Paper from './Paper';

export default function PaperPreview({document, dot = 0.56}) {
  const paper = PAPERS[useSetting('printer.paper')];
  return (
    <Box
      role="figure"
      aria-label={printingText.paper(document.title)}
      tabIndex={0}
      style={styles.roll}>
      <Paper document={document} paper={paper} dot={dot} />
    </Box>
  );
}

const styles = StyleSheet.create({
  roll: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
