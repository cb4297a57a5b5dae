import {memo} from 'react';
import IconButton from 'common/controls/IconButton';
import ListRow from 'common/controls/ListRow';
import Badge from 'common/display/Badge';
import {nameOf} from 'domain/catalogue/records';
import {manageText} from 'localization/manage';
import {moveRecord} from 'store/admin/sagas';
import {useFlow} from 'store/hooks';

function RecordRow({
  section,
  record,
  subtitle,
  value,
  badge,
  isArranging,
  onEdit,
  ...place
}) {
  const {kind, Status} = section;
  const words = {title: nameOf(record), subtitle};
  if (isArranging) {
    return (
      <ListRow
        {...words}
        actions={<MoveButtons kind={kind} record={record} {...place} />}
      />
    );
  }
  return (
    <ListRow
      {...words}
      value={value}
      {...(onEdit && {chevron: true, onPress: () => onEdit(record)})}>
      {Status && <Status record={record} />}
      {badge ? <Badge title={badge} /> : null}
    </ListRow>
  );
}

function MoveButtons({kind, record, canRise, canSink, isFound}) {
  const run = useFlow();
  return [
    ['top', 'arrow-up-to-line', canRise || isFound],
    ['up', 'arrow-up', canRise],
    ['down', 'arrow-down', canSink],
  ].map(([move, icon, isPossible]) => (
    <IconButton
      key={move}
      icon={icon}
      label={manageText.move[move](nameOf(record))}
      disabled={!isPossible}
      onPress={() => run(moveRecord, kind, record.id, move)}
    />
  ));
}

export default memo(RecordRow);
