import {useState} from 'react';
import Button from 'common/Button';
import Field from 'common/Field';
import Row from 'common/Row';
import Sheet from 'common/Sheet';
import {LIMITS} from 'domain/limits';
import {commonText} from 'localization/common';
import {promptText} from 'localization/prompts';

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
    <Sheet
      size="small"
      title={title}
      onClose={onClose}
      onSubmit={submit}
      footer={
        <Row>
          <Button grow title={commonText.cancel} onPress={onClose} />
          <Button
            grow
            variant="accent"
            title={optional && !answer ? promptText.skip : commonText.confirm}
            onPress={submit}
          />
        </Row>
      }>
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
    </Sheet>
  );
}
