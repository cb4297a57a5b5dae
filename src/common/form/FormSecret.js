import {useState} from 'react';
import IconButton from 'common/controls/IconButton';
import {formText} from 'localization/form';
import FormField from './FormField';

/** A password or PIN, hidden until its eye is tapped. */
export default function FormSecret(props) {
  const [isShown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!isShown}
      // Stops the browser of a shared till from filling in the owner’s password.
      autoComplete="new-password"
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <IconButton
          variant="plain"
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? formText.hide : formText.show}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
