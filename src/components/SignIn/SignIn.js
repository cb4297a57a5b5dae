import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import FormFailure from 'common/form/FormFailure';
import FormField from 'common/form/FormField';
import FormSecret from 'common/form/FormSecret';
import {useSavingForm} from 'common/form/useSavingForm';
import WelcomePage from 'common/layout/WelcomePage';
import {groupedCode} from 'domain/pairing';
import {commonText} from 'localization/common';
import {signInText} from 'localization/signIn';
import {useFlow} from 'store/hooks';
import {isSignUpClosed, signIn} from 'store/session/sagas';
import {selectServerUrl} from 'store/session/selectors';
import {selectWaitingCount} from 'store/sync/selectors';
import {readServerAddress} from './serverAddress';
import {useLinkedCode} from './useLinkedCode';

// In a browser, the server is the one that sent the page.
const ASKS_FOR_SERVER = Platform.OS !== 'web';
const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

function useSignInForm(way, onSignUpClosed) {
  const run = useFlow();
  const lastServer = useSelector(selectServerUrl) ?? '';
  return useSavingForm(
    {server: lastServer, email: '', password: '', code: ''},
    async ({server, code, ...account}) => {
      const serverUrl = ASKS_FOR_SERVER ? readServerAddress(server) : undefined;
      if (ASKS_FOR_SERVER && !serverUrl) {
        return {fields: {server: signInText.serverInvalid}};
      }
      const proof = way === 'code' ? {code} : account;
      const isNew = way === 'new';
      const result = await run(signIn, {...proof, serverUrl, isNew});
      if (isNew && result.status === 403) {
        onSignUpClosed();
      }
      return result;
    },
  );
}

export default function SignIn() {
  const run = useFlow();
  const linkedCode = useLinkedCode();
  const [way, setWay] = useState(linkedCode ? 'code' : 'existing');
  const [offersSignUp, setOffersSignUp] = useState(true);
  const [isTurnedAway, setTurnedAway] = useState(false);
  const form = useSignInForm(way, () => {
    setTurnedAway(true);
    setWay('existing');
  });
  const waiting = useSelector(selectWaitingCount);
  const text = signInText[way];
  const {errors, isSubmitting} = form.formState;
  const {setValue, clearErrors} = form;

  useEffect(() => {
    if (!ASKS_FOR_SERVER) {
      run(isSignUpClosed).then(isClosed => setOffersSignUp(!isClosed));
    }
  }, [run]);

  useEffect(() => {
    if (linkedCode) {
      clearErrors();
      setValue('code', groupedCode(linkedCode));
      setWay('code');
    }
  }, [linkedCode, setValue, clearErrors]);

  const switchTo = other => () => {
    clearErrors();
    setWay(other);
  };

  return (
    <WelcomePage title={text.title} intro={text.intro}>
      {waiting > 0 && (
        <Banner icon="cloud-upload" message={signInText.waiting(waiting)} />
      )}
      {ASKS_FOR_SERVER && (
        <FormField
          {...VERBATIM}
          form={form}
          name="server"
          label={signInText.server}
          hint={signInText.serverHint}
          inputMode="url"
          next={way === 'code' ? 'code' : 'email'}
        />
      )}
      {way === 'code' ? (
        <FormField
          form={form}
          name="code"
          label={text.field}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : (
        <AccountFields form={form} way={way} />
      )}
      <FormFailure form={form} />
      <Button
        large
        variant="accent"
        title={errors.root && !isTurnedAway ? commonText.retry : text.submit}
        busy={isSubmitting}
        onPress={() => form.submit()}
      />
      {way === 'existing' ? (
        <>
          <Button title={signInText.code.offer} onPress={switchTo('code')} />
          {offersSignUp && (
            <Button title={signInText.new.offer} onPress={switchTo('new')} />
          )}
        </>
      ) : (
        <Button title={text.back} onPress={switchTo('existing')} />
      )}
    </WelcomePage>
  );
}

function AccountFields({form, way}) {
  return (
    <>
      <FormField
        {...VERBATIM}
        form={form}
        name="email"
        label={signInText.email}
        inputMode="email"
        autoComplete="email"
        next="password"
      />
      <FormSecret
        form={form}
        name="password"
        label={signInText.password}
        hint={signInText[way].passwordHint}
        autoComplete={way === 'new' ? 'new-password' : 'current-password'}
      />
    </>
  );
}
