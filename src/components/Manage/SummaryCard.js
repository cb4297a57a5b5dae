import {useState} from 'react';
import {ScrollView} from 'react-native';
import Button from 'common/controls/Button';
import Card from 'common/display/Card';
import Row from 'common/primitives/Row';

/** A section with one thing to edit: what it is now, and a button that opens its `Editor`. */
export default function SummaryCard({
  text,
  icon = 'pencil',
  Editor,
  disabled,
  children,
}) {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ScrollView>
        <Card title={text.title}>
          {children}
          <Row>
            <Button
              variant="accent"
              icon={icon}
              title={text.edit}
              disabled={disabled}
              onPress={() => setEditing(true)}
            />
          </Row>
        </Card>
      </ScrollView>
      {isEditing && <Editor onClose={() => setEditing(false)} />}
    </>
  );
}
