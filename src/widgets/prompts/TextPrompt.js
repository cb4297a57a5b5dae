import {useState} from 'react';
import Button from 'common/controls/Button';
import Field from 'common/controls/Field';
import {LIMITS} from 'domain/limits';
import {promptText} from 'localization/prompts';
import QuestionSheet from './QuestionSheet';

/** Asks for a few words. One tap on a ready-made choice answers it. */
export default function TextPrompt({
  title,
  label,
  choices,
  optional,
  maxLength = LIMITS.noteLength,
  onAnswer,
  onClose,
}) {
  const [text, setText] = useState('');
  const [wasTried, setTried] = useState(false);
  const answer = text.trim();
  const isMissing = !answer && !optional;
  const hasChoices = choices?.length > 0;
  const reminder = hasChoices ? promptText.pickOrType : promptText.fillIn;
  const submit = () => (isMissing ? setTried(true) : onAnswer(answer));
  return (
    <QuestionSheet
      title={title}
      action={optional && !answer ? promptText.skip : undefined}
      onClose={onClose}
      onSubmit={submit}>
      {choices?.map(choice => (
        <Button key={choice} title={choice} onPress={() => onAnswer(choice)} />
      ))}
      <Field
        label={label}
        value={text}
        error={wasTried && isMissing ? reminder : undefined}
        maxLength={maxLength}
        autoFocus={!hasChoices}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </QuestionSheet>
  );
}
