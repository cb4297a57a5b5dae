import {useState} from 'react';
import Button from 'common/controls/Button';
import {NewPinSheet} from 'components/laterParts';
import {staffText} from 'localization/staff';

export default function ForgotPin({manager}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        title={staffText.forgot}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <NewPinSheet manager={manager} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
