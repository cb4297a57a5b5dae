import {useState} from 'react';
import {Platform} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import FormFailure from 'common/form/FormFailure';
import FormField from 'common/form/FormField';
import FormSecret from 'common/form/FormSecret';
import {useSavingForm} from 'common/form/useSavingForm';
import WelcomePage from 'common/layout/WelcomePage';
import {commonText} from 'localization/common';
import {signInText} from 'localization/signIn';
import {useFlow} from 'store/hooks';
import {signIn} from 'store/session/sagas';
import {selectServerUrl} from 'store/session/selectors';
import {selectWaitingCount} from 'store/sync/selectors';
import {readServerAddress} from './serverAddress';

// In a browser, the server is the one that sent the page.
const ASKS_FOR_SERVER = Platform.OS !== 'web';
const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

function useSignInForm(isNew) {
  const run = useFlow();
  const lastServer = useSelector(selectServerUrl) ?? '';
  return useSavingForm(
    {server: lastServer, email: '', password: ''},
    ({server, ...account}) => {
      const serverUrl = ASKS_FOR_SERVER ? readServerAddress(server) : undefined;
      return ASKS_FOR_SERVER && !serverUrl
        ? {fields: {server: signInText.serverInvalid}}
        : run(signIn, {...account, serverUrl, isNew});
    },
  );
}

export default function SignIn() {
  const [isNew, setNew] = useState(false);
  const form = useSignInForm(isNew);
  const waiting = useSelector(selectWaitingCount);
  const text = isNew ? signInText.new : signInText.existing;
  const {errors, isSubmitting} = form.formState;

  function switchMode() {
    form.clearErrors();
    setNew(!isNew);
  }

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
          next="email"
        />
      )}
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
        hint={text.passwordHint}
        autoComplete={isNew ? 'new-password' : 'current-password'}
      />
      <FormFailure form={form} />
      <Button
        large
        variant="accent"
        title={errors.root ? commonText.retry : text.submit}
        busy={isSubmitting}
        onPress={() => form.submit()}
      />
      <Button title={text.other} onPress={switchMode} />
    </WelcomePage>
  );
}
