import FormField from 'common/form/FormField';
import FormToggle from 'common/form/FormToggle';
import {manageText} from 'localization/manage';
import {setupText as text} from 'localization/setup';
import FormPin from 'widgets/fields/FormPin';
import OutletFields from 'widgets/fields/OutletFields';
import ReceiptTextFields from 'widgets/fields/ReceiptTextFields';

function OutletStep({form}) {
  const hasKeptPin = Boolean(form.formState.defaultValues.manager.pinHash);
  return (
    <>
      <OutletFields form={form} next="manager.name" />
      <FormField
        form={form}
        name="manager.name"
        next="manager.pin"
        label={text.yourName}
      />
      <FormPin
        form={form}
        name="manager.pin"
        label={text.yourPin}
        hint={hasKeptPin ? text.pinKept : text.pinHint}
      />
    </>
  );
}

function FloorStep({form}) {
  return (
    <>
      <FormField
        form={form}
        name="tax.name"
        next="tax.ratePct"
        label={text.taxName}
      />
      <FormField
        form={form}
        name="tax.ratePct"
        next="tableCount"
        label={text.taxRate}
        hint={text.taxRateHint}
        inputMode="decimal"
      />
      <FormToggle
        form={form}
        name="tax.inclusive"
        label={manageText.taxes.inclusive}
        hint={manageText.taxes.inclusiveHint}
      />
      <FormField
        form={form}
        name="tableCount"
        label={text.tableCount}
        hint={text.tableCountHint}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}

/** `asks` names the fields that a step checks, and that Skip puts back as they began. */
export const STEPS = [
  {
    title: text.outletTitle,
    intro: text.outletIntro,
    Fields: OutletStep,
    asks: ['name', 'currency', 'manager.name', 'manager.pin'],
  },
  {
    title: text.receiptTitle,
    intro: text.receiptIntro,
    Fields: ReceiptTextFields,
    asks: ['receiptHeader', 'receiptFooter'],
    isOptional: true,
  },
  {
    title: text.floorTitle,
    intro: text.floorIntro,
    Fields: FloorStep,
    asks: ['tax.name', 'tax.ratePct', 'tableCount'],
    isOptional: true,
  },
];
