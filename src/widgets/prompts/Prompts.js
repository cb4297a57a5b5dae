import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Toggle from 'common/controls/Toggle';
import Sheet from 'common/overlays/Sheet';
import Text from 'common/primitives/Text';
import {promptText} from 'localization/prompts';
import {promptAnswered, selectPrompt} from 'store/prompts/slice';
import ManagerApproval from 'widgets/staff/ManagerApproval';
import QuestionSheet from './QuestionSheet';
import TextPrompt from './TextPrompt';

const KINDS = {
  manager: ManagerPrompt,
  confirm: ConfirmPrompt,
  choice: ChoicePrompt,
  text: TextPrompt,
  toggle: TogglePrompt,
};

/** Draws the question that a flow is waiting on. */
export default function Prompts() {
  const prompt = useSelector(selectPrompt);
  const dispatch = useDispatch();
  if (!prompt) {
    return null;
  }
  const Prompt = KINDS[prompt.kind];
  return (
    <Prompt
      key={prompt.title}
      {...prompt}
      onAnswer={answer => dispatch(promptAnswered(answer))}
      onClose={() => dispatch(promptAnswered())}
    />
  );
}

function ManagerPrompt({title, onAnswer, onClose}) {
  return (
    <Sheet
      size="small"
      title={title}
      subtitle={promptText.needsManager}
      onClose={onClose}>
      <ManagerApproval onApproved={onAnswer} />
    </Sheet>
  );
}

function ConfirmPrompt({title, message, action, onAnswer, onClose}) {
  return (
    <QuestionSheet
      {...{title, action, onClose}}
      onSubmit={() => onAnswer(true)}>
      {message ? <Text>{message}</Text> : null}
    </QuestionSheet>
  );
}

function TogglePrompt({title, label, hint, value, action, onAnswer, onClose}) {
  const [isOn, setOn] = useState(value);
  return (
    <QuestionSheet
      {...{title, action, onClose}}
      onSubmit={() => onAnswer(isOn)}>
      <Toggle {...{label, hint}} value={isOn} onChange={setOn} />
    </QuestionSheet>
  );
}

function ChoicePrompt({title, message, choices, onAnswer, onClose}) {
  return (
    <Sheet size="small" title={title} onClose={onClose}>
      {message ? <Text>{message}</Text> : null}
      {choices.map(({value, label}) => (
        <Button
          key={String(value)}
          large
          title={label}
          onPress={() => onAnswer(value)}
        />
      ))}
    </Sheet>
  );
}
