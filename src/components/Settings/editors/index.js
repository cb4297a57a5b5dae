import ChoiceEditor from './ChoiceEditor';
import ListEditor from './ListEditor';
import PrinterEditor from './PrinterEditor';
import RecordsEditor from './RecordsEditor';
import ToggleEditor from './ToggleEditor';
import TypedEditor from './TypedEditor';

const LONGEST_TEXT_BESIDE = 60;

const EDITORS = {
  toggle: () => ({Editor: ToggleEditor}),
  choice: () => ({Editor: ChoiceEditor, width: 200}),
  number: ({unit}) => ({Editor: TypedEditor, width: unit ? 130 : 72}),
  percent: () => ({Editor: TypedEditor, width: 96}),
  money: () => ({Editor: TypedEditor, width: 150}),
  time: () => ({Editor: TypedEditor, width: 100}),
  text: ({max}) => ({
    Editor: TypedEditor,
    width: 200,
    isWide: max > LONGEST_TEXT_BESIDE,
  }),
  address: () => ({Editor: PrinterEditor, isWide: true}),
  list: ({item}) => ({
    Editor: item.recordKind ? RecordsEditor : ListEditor,
    isWide: true,
  }),
};

/**
 * A setting's `Editor`, which takes `{setting, edit, disabled}`, with the `width` that it
 * needs beside the label. One that `isWide` goes under the label.
 */
export const editorFor = setting => EDITORS[setting.type](setting);
