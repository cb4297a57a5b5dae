/** For `onConflict`: where a row with this `key` exists, it takes the new row's `columns`. */
export const replacing = (key, columns) => conflict =>
  conflict
    .columns(key)
    .doUpdateSet(({ref}) =>
      Object.fromEntries(columns.map(name => [name, ref(`excluded.${name}`)])),
    );
