import {useState} from 'react';
import Button from 'common/controls/Button';
import {staffText} from 'localization/staff';
import {lazyOverlay} from 'widgets/page/lazyView';

const NewPinSheet = lazyOverlay(() => import('./NewPinSheet'));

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
