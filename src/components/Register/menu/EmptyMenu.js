import {useState} from 'react';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import {registerText} from 'localization/register';
import {addSampleMenu} from 'store/admin/sagas';
import {useFlow} from 'store/hooks';
import {goToProducts} from 'store/register/menuSagas';

export default function EmptyMenu() {
  const run = useFlow();
  const [isAdding, setAdding] = useState(false);
  const addSample = async () => {
    setAdding(true);
    await run(addSampleMenu);
    setAdding(false);
  };
  return (
    <EmptyState icon="utensils" {...registerText.emptyMenu}>
      <Button
        large
        variant="accent"
        title={registerText.addFirstProduct}
        onPress={() => run(goToProducts)}
      />
      <Button
        title={registerText.addSampleMenu}
        busy={isAdding}
        onPress={addSample}
      />
    </EmptyState>
  );
}
