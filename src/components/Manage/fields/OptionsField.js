import {useFieldArray, useFormState} from 'react-hook-form';
import {Platform, StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import IconButton from 'common/controls/IconButton';
import Labelled from 'common/controls/Labelled';
import FormField from 'common/form/FormField';
import Row from 'common/primitives/Row';
import {CATALOGUE_LIMITS} from 'domain/catalogue/limits';
import {manageText} from 'localization/manage';
import {newId} from 'store/context';
import {useFlow, useFormat} from 'store/hooks';
import {spacing} from 'theme';

const text = manageText.modifiers;

// An option can lower the price, and the plain decimal pads have no minus.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export const blankOption = id => ({id, name: '', priceDeltaCents: ''});

export default function OptionsField({form}) {
  const run = useFlow();
  const format = useFormat();
  const {
    fields: options,
    append,
    remove,
  } = useFieldArray({control: form.control, name: 'options', keyName: 'key'});
  const {errors} = useFormState({control: form.control, name: 'options'});
  const add = async () =>
    append(blankOption(await run(newId)), {
      focusName: `options.${options.length}.name`,
    });
  const isFull = options.length >= CATALOGUE_LIMITS.optionsPerGroup;

  // Enter leads from option to option, and on to a new one. Left unnamed, that one ends the list.
  const leaveName = index =>
    form.getValues(`options.${index}.name`).trim()
      ? form.enter(`options.${index}.priceDeltaCents`)
      : form.submit();

  function leavePrice(index) {
    if (index + 1 < options.length) {
      form.enter(`options.${index + 1}.name`);
    } else if (!isFull) {
      add();
    }
  }

  return (
    <Labelled label={text.options} error={errors.options?.message}>
      {options.map(({key}, index) => (
        <Row key={key} style={styles.option}>
          <FormField
            hideLabel
            form={form}
            name={`options.${index}.name`}
            enterKeyHint="next"
            onSubmitEditing={() => leaveName(index)}
            label={text.option(index + 1)}
            placeholder={text.option(index + 1)}
            style={styles.name}
          />
          <FormField
            hideLabel
            form={form}
            name={`options.${index}.priceDeltaCents`}
            enterKeyHint="next"
            onSubmitEditing={() => leavePrice(index)}
            label={text.optionPrice(index + 1)}
            placeholder={`+${format.typed(0)}`}
            keyboardType={SIGNED_KEYBOARD}
            style={styles.price}
          />
          <IconButton
            icon="trash"
            label={text.removeOption(index + 1)}
            disabled={options.length === 1}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        icon="plus"
        title={text.addOption}
        disabled={isFull}
        onPress={add}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: {alignItems: 'flex-start', marginBottom: spacing.xs},
  name: {flex: 3},
  price: {flex: 2},
});
