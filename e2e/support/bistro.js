import kebabCase from 'lodash/kebabCase.js';

// A lunch restaurant with enough in it to fill the screens.
export const MENU = {
  Mains: [
    ['Burger', 1450, 'extras'],
    ['Steak', 2600],
    ['Mushroom risotto', 1650],
    ['Fish and chips', 1700],
    ['Roast chicken', 1850],
    ['Lamb curry', 1800],
    ['Pasta', 1500],
    ['Grilled sea bass', 2250],
    ['Falafel bowl', 1350, 'extras'],
    ['Club sandwich', 1250],
  ],
  'Small plates': [
    ['Soup', 650],
    ['Salad', 850],
    ['Dumplings', 800],
    ['Crispy squid', 950],
    ['Garlic bread', 500],
    ['Fries', 450],
  ],
  Desserts: [
    ['Lemon tart', 700],
    ['Chocolate mousse', 750],
    ['Apple crumble', 700],
    ['Ice cream', 500],
  ],
  Drinks: [
    ['Coffee', 350, 'milk'],
    ['Tea', 300],
    ['Lemonade', 400],
    ['Orange juice', 450],
    ['Sparkling water', 300],
    ['Iced tea', 400],
  ],
  Bar: [
    ['Wine', 2800],
    ['Pale ale', 650],
    ['Cider', 600],
    ['Spritz', 900],
  ],
};

const productsOf = (dishes, category) =>
  dishes.map(([name, priceCents, ...modifierGroupIds]) => ({
    id: kebabCase(name),
    name,
    priceCents,
    modifierGroupIds,
    categoryId: categoryId(category),
    taxIds: [category === 'Bar' ? 'tax8' : 'tax6'],
  }));

// "Mains" takes the place of the default outlet's "Food".
const categoryId = name => (name === 'Mains' ? 'food' : kebabCase(name));

/** What `createOutlet` needs for it. */
export const bistro = settings => ({
  categories: Object.keys(MENU).map((name, sort) => ({
    id: categoryId(name),
    name,
    sort,
  })),
  products: Object.entries(MENU)
    .flatMap(([category, dishes]) => productsOf(dishes, category))
    .map((product, sort) => ({...product, sort})),
  areas: [{id: 'patio', name: 'Patio', sort: 1}],
  tables: [1, 2, 3].map(number => ({
    id: `p${number}`,
    label: `P${number}`,
    areaId: 'patio',
    seats: 2,
    sort: 10 + number,
  })),
  settings: {'service.pct': 10, 'tip.enabled': true, ...settings},
});
