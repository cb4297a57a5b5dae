import get from 'lodash/get.js';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from 'common/controls/Button';
import FormFailure from 'common/form/FormFailure';
import {useSavingForm} from 'common/form/useSavingForm';
import {useHardwareKeys} from 'common/hooks/useHardwareKeys';
import WelcomePage from 'common/layout/WelcomePage';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {commonText} from 'localization/common';
import {setupText} from 'localization/setup';
import {
  finishSetup,
  guessRegion,
  hashSetupPin,
  keepSetupDraft,
  readSetupDraft,
} from 'store/admin/setup';
import {useFlow} from 'store/hooks';
import {signOut} from 'store/session/sagas';
import {colors, radii} from 'theme';
import {readAnswers, startingValues} from './answers';
import {STEPS} from './steps';

export default function Setup() {
  const run = useFlow();
  const [start, setStart] = useState();
  useEffect(() => {
    Promise.all([run(guessRegion), run(readSetupDraft)]).then(
      ([guess, draft]) => setStart({...guess, draft}),
    );
  }, [run]);
  return start ? <Wizard {...start} /> : null;
}

function useKeptForRestart({subscribe, getValues}, step) {
  const run = useFlow();
  useEffect(() => {
    const keep = () => run(keepSetupDraft, step, getValues());
    keep();
    return subscribe({formState: {values: true}, callback: keep});
  }, [run, subscribe, getValues, step]);
}

function Wizard({currency, region, draft}) {
  const run = useFlow();
  const [index, setIndex] = useState(draft?.step ?? 0);
  const {title, intro, Fields, asks, isOptional} = STEPS[index];
  const isLast = index === STEPS.length - 1;

  const blank = startingValues(currency);
  const form = useSavingForm({...blank, ...draft?.values}, async values => {
    const {answers, fields} = readAnswers(values, region);
    const onThisStep = pickBy(fields, (_, name) => asks.includes(name));
    if (!isEmpty(onThisStep)) {
      return {fields: onThisStep};
    }
    if (isLast) {
      return run(finishSetup, answers);
    }
    if (asks.includes('manager.pin') && values.manager.pin) {
      form.setValue(
        'manager.pinHash',
        await run(hashSetupPin, values.manager.pin),
      );
    }
    setIndex(index + 1);
    return {ok: true};
  });
  useKeptForRestart(form, index);
  const {isSubmitting} = form.formState;
  const goBack = () => setIndex(index - 1);
  useHardwareKeys({GoBack: index > 0 && !isSubmitting && goBack});

  function skip() {
    asks.forEach(name => form.setValue(name, get(blank, name)));
    form.submit();
  }

  return (
    <WelcomePage title={title} intro={intro} above={<Progress index={index} />}>
      <Fields form={form} />
      <FormFailure form={form} />
      <Row>
        {index > 0 && (
          <Button
            large
            title={commonText.back}
            disabled={isSubmitting}
            onPress={goBack}
          />
        )}
        {isOptional && (
          <Button
            large
            title={setupText.skip}
            disabled={isSubmitting}
            onPress={skip}
          />
        )}
        <Button
          large
          grow
          variant="accent"
          title={isLast ? setupText.finish : setupText.next}
          busy={isSubmitting}
          onPress={() => form.submit()}
        />
      </Row>
      {index === 0 && (
        <Button
          variant="plain"
          title={setupText.otherAccount}
          onPress={() => run(signOut)}
        />
      )}
    </WelcomePage>
  );
}

function Progress({index}) {
  return (
    <Row>
      <Text variant="label" tone="accent">
        {setupText.step(index + 1, STEPS.length)}
      </Text>
      {STEPS.map(({title}, step) => (
        <View
          key={title}
          style={[styles.bar, step <= index && styles.reached]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  reached: {backgroundColor: colors.accent},
});
