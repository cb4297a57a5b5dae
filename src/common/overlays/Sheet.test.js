import {useState} from 'react';
import {Modal} from 'react-native';
import {Provider, useSelector} from 'react-redux';
import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Button from 'common/controls/Button';
import Field from 'common/controls/Field';
import Picker from 'common/picker/Picker';
import Text from 'common/primitives/Text';
import Sheet from './Sheet';

// The modal's entrance would go on drawing after a test.
jest.useFakeTimers();

function show(element) {
  const store = configureStore({
    reducer: (state = {dish: {name: 'Soup'}}, {next}) => next ?? state,
  });
  render(<Provider store={store}>{element}</Provider>);
  return next => act(() => store.dispatch({type: 'changed', next}));
}

function Opener({title, children}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button title={`Open ${title}`} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

const press = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, {name}));
const modals = () => screen.UNSAFE_queryAllByType(Modal);
const titles = () =>
  screen.queryAllByRole('heading').map(each => each.props.children);

test("three sheets share one modal, and Android's Back closes the topmost", async () => {
  show(
    <Opener title="Order">
      <Opener title="Actions">
        <Opener title="Move" />
      </Opener>
    </Opener>,
  );
  ['Open Order', 'Open Actions', 'Open Move'].forEach(name => press(name));
  for (const title of ['Move', 'Actions', 'Order']) {
    expect(modals()).toHaveLength(1);
    expect(titles()).toEqual([title]);
    await act(async () => modals()[0].props.onRequestClose());
  }
  expect(modals()).toHaveLength(0);
});

test('a further sheet follows the store, and is not drawn for a record that is gone', () => {
  const DishName = () => <Text>{useSelector(state => state.dish.name)}</Text>;
  const DishSheet = () =>
    useSelector(state => state.dish) && (
      <Sheet title="Dish">
        <DishName />
      </Sheet>
    );
  const change = show(
    <Sheet title="Order">
      <DishSheet />
    </Sheet>,
  );
  change({dish: {name: 'Salad'}});
  expect(screen.getByText('Salad')).toBeOnTheScreen();
  change({dish: null});
  expect(titles()).toEqual(['Order']);
});

test('a field in a further sheet is never handed its old text again', () => {
  const drawn = [];
  function NoteSheet() {
    const [note, setNote] = useState('No');
    const [ref] = useState(() => input => drawn.push(input));
    return (
      <Sheet title="Note">
        <Field label="Note" value={note} onChangeText={setNote} ref={ref} />
      </Sheet>
    );
  }
  show(
    <Sheet title="Order">
      <NoteSheet />
    </Sheet>,
  );
  const [input] = drawn;
  const texts = [];
  input.componentDidUpdate = () => texts.push(input.props.value);
  fireEvent.changeText(screen.getByDisplayValue('No'), 'No ice');
  expect(new Set(texts)).toEqual(new Set(['No ice']));
});

describe('a picker in a sheet', () => {
  const OPTIONS = ['Milk', 'Extras'].map(label => ({label, value: label}));
  function Form({multiple}) {
    const [value, setValue] = useState(multiple ? [] : null);
    return (
      <Sheet title="Product">
        <Picker
          label="Groups"
          options={OPTIONS}
          onChange={setValue}
          {...{value, multiple}}
        />
      </Sheet>
    );
  }

  test('opens no second modal', () => {
    show(<Form />);
    press(/^Groups/);
    expect(modals()).toHaveLength(1);
    press('Milk', 'radio');
    expect(screen.getByLabelText('Groups: Milk')).toBeOnTheScreen();
  });

  test('has boxes to tick and Done, where several can be chosen', () => {
    show(<Form multiple />);
    press(/^Groups/);
    press('Milk', 'checkbox');
    press('Extras', 'checkbox');
    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
    press('Done');
    expect(screen.getByLabelText('Groups: Milk, Extras')).toBeOnTheScreen();
  });
});
