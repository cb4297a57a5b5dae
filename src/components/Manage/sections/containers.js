import {dependantsOf} from 'domain/catalogue/deletion';
import {readTypedRecord} from 'domain/catalogue/typedRecord';
import {catalogueText} from 'localization/catalogue';
import {manageText} from 'localization/manage';
import NameField from '../fields/NameField';

const containerSection = (kind, contentKind) => ({
  kind,
  canArrange: true,
  describe: (record, {list}) => ({
    subtitle: catalogueText.countOf(
      contentKind,
      dependantsOf(kind, record, list).length,
    ),
  }),
  valuesOf: ({name = ''}) => ({name}),
  Fields: ({form, isNew}) => <NameField form={form} isNew={isNew} />,
  read: values => readTypedRecord(kind, values),
});

export const categories = {
  ...containerSection('category', 'product'),
  text: manageText.categories,
  icon: 'tag',
};

export const areas = {
  ...containerSection('area', 'table'),
  text: manageText.areas,
  icon: 'layout-grid',
};
