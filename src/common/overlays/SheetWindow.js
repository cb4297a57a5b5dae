import {
  createContext,
  memo,
  useCallback,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {Provider, useStore} from 'react-redux';
import sortBy from 'lodash/sortBy.js';
import {StackContext} from './sheetStack';
import {createStoreView} from './storeView';

const AT_ONCE = {from: {opacity: 1}, to: {opacity: 1}};

// The content reaches the modal by context, so that a tap in the sheet does not render it again.
const ContentContext = createContext(null);

/**
 * Lays a sheet over everything. When two native modals close together, iOS can leave an unseen
 * one that takes every touch. So only the first sheet opens a modal, and the rest are drawn in it.
 */
export default function SheetWindow(props) {
  if (useContext(StackContext)) {
    return <FurtherSheet {...props} />;
  }
  return Platform.OS === 'web' ? (
    <OwnModal {...props} />
  ) : (
    <FirstSheet {...props} />
  );
}

function OwnModal({title, isCovered, onClose, children}) {
  return (
    <ContentContext value={children}>
      <SteadyModal {...{title, isCovered, onClose}} />
    </ContentContext>
  );
}

const SteadyModal = memo(({title, isCovered, onClose}) => (
  <Modal
    isVisible
    aria-label={title}
    aria-hidden={isCovered}
    hasBackdrop={false}
    animationIn={AT_ONCE}
    animationInTiming={1}
    statusBarTranslucent
    onBackButtonPress={onClose}
    style={styles.modal}>
    <ContentContext.Consumer>{content => content}</ContentContext.Consumer>
  </Modal>
));

function FirstSheet(first) {
  const [further, setFurther] = useState([]);
  const put = useCallback(
    (level, sheet) =>
      setFurther(sheets => [
        ...sheets.filter(each => each.level !== level),
        ...(sheet ? [{...sheet, level}] : []),
      ]),
    [],
  );
  const sheets = sortBy([first, ...further], 'level');
  const top = sheets.at(-1);
  return (
    <OwnModal title={top.title} onClose={top.onClose}>
      <StackContext value={put}>
        {sheets.map(sheet => (
          <View
            key={sheet.level}
            aria-hidden={sheet !== top}
            style={StyleSheet.absoluteFill}>
            {sheet.children}
          </View>
        ))}
      </StackContext>
    </OwnModal>
  );
}

function FurtherSheet({level, title, onClose, children}) {
  const put = useContext(StackContext);
  const store = useStore();
  // The children render one pass late, so the store must too: old props may name a deleted record.
  const view = useMemo(() => createStoreView(store), [store]);
  const state = useSyncExternalStore(store.subscribe, store.getState);
  useLayoutEffect(() => view.catchUp(), [view, state]);
  useLayoutEffect(() => {
    const content = <Provider store={view}>{children}</Provider>;
    put(level, {title, onClose, children: content});
  }, [put, level, title, onClose, view, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => put(level);
  }, [put, level]);
  return null;
}

const styles = StyleSheet.create({modal: {margin: 0}});
